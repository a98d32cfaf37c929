import { buildDirectionsUrl, buildPhoneUrl, buildShortcutUrl } from './buildUrls';

test('a shortcut name is encoded as one query component', () => {
  expect(buildShortcutUrl('Work & 打卡 #1')).toBe(
    'shortcuts://run-shortcut?name=Work%20%26%20%E6%89%93%E5%8D%A1%20%231',
  );
});

test('directions name the destination and the travel mode', () => {
  expect(buildDirectionsUrl({ lat: 51.5, lon: -1e-7 }, 'Walking')).toBe(
    'maps://?daddr=51.500000,-0.000000&dirflg=w',
  );
});

test.each([
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['\u202a(555) 010\u20119999\u202c', 'tel:5550109999'],
  ['5550109999,,1234#', 'tel:5550109999,,1234%23'],
  ['call me', null],
  ['555&body=x', null],
  ['', null],
])('the number %j gives %s', (phoneNumber, expectedUrl) => {
  expect(buildPhoneUrl('tel', phoneNumber)).toBe(expectedUrl);
});
