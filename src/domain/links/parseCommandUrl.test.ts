import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';
import { parseCommandUrl } from './parseCommandUrl';

test.each([
  'mailto:',
  'weixin://',
  'https://example.com:8443/a?b=c#d',
  'http://[::1]:8080/',
  'tel:*21#',
  'alipays://platformapi/startapp?page=pages%2Fhome',
  'com.example.app://Open/Path',
])('leaves %s unchanged', (url) => {
  expect(parseCommandUrl(url)).toEqual({ ok: true, url });
});

test.each([
  ['  Slack://Open ', 'slack://Open'],
  [
    'shortcuts://run-shortcut?name=上班 打卡',
    'shortcuts://run-shortcut?name=%E4%B8%8A%E7%8F%AD%20%E6%89%93%E5%8D%A1',
  ],
  ['\u200ehttps://example.com\u200b', 'https://example.com'],
  ['app://x?discount=100%', 'app://x?discount=100%25'],
  ['app://x?a=%20 b', 'app://x?a=%20%20b'],
  ['app://x?a[0]={"b"}', 'app://x?a%5B0%5D=%7B%22b%22%7D'],
  ['app://x#a#b', 'app://x#a%23b'],
  ['app://x/🚇', 'app://x/%F0%9F%9A%87'],
])('opens %s as %s', (text, expectedUrl) => {
  expect(parseCommandUrl(text)).toEqual({ ok: true, url: expectedUrl });
});

test.each([
  [' ', 'empty'],
  ['not a url', 'missingScheme'],
  ['://x', 'missingScheme'],
  ['JavaScript:alert(1)', 'blockedScheme'],
  ['DATA:text/plain,x', 'blockedScheme'],
  ['file:///etc/hosts', 'blockedScheme'],
  ['CueHop://route', 'ownScheme'],
  ['java\tscript:alert(1)', 'invalidCharacter'],
  ['app://x\ud83d', 'invalidCharacter'],
  ['https://', 'invalidHost'],
  ['https:example.com', 'invalidHost'],
  ['https://two words.com', 'invalidHost'],
])('rejects %j as %s', (text, expectedCode) => {
  expect(parseCommandUrl(text).error.code).toBe(expectedCode);
});

test.each([
  [2048, true],
  [2049, false],
])('a URL of %d characters has ok = %s', (length, expectedOk) => {
  expect(parseCommandUrl('app:'.padEnd(length, 'x')).ok).toBe(expectedOk);
});

test.each(['example.com', 'www.example.com/a?b=1', 'example.com:8080/a'])(
  'suggests https for %s',
  (text) => {
    expect(parseCommandUrl(text).error.suggestedUrl).toBe(`https://${text}`);
  },
);

test('encoding an encoded URL changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (suffix) => {
      const result = parseCommandUrl(`app://${suffix}`);
      fc.pre(result.ok);
      expect(parseCommandUrl(result.url)).toEqual(result);
    }),
    PROPERTY_OPTIONS,
  );
});
