import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';

let services;

beforeEach(async () => {
  services = createTestServices(getCommuterConfiguration());
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Shortcuts and Action Button');
});

test.each([
  ['Open the best match', 'cuehop://route'],
  ['Open one command', 'cuehop://open?command='],
  ['Mail', 'cuehop://open?command=c0000002-0000-4000-8000-000000000002'],
])('the row "%s" copies %s', async (title, expectedLink) => {
  await pressButton(`Copy link: ${title}`);
  expect(services.clipboard.copiedTexts).toEqual([expectedLink]);
});

test('copying shows a confirmation', async () => {
  await pressButton('Copy link: Mail');
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

test('"Try the route link" opens the best match', async () => {
  await pressButton('Try the route link');
  expect(services.urlOpener.openedUrls).toEqual(['citymapper://']);
});

test('a guide expands to its steps', async () => {
  await pressButton('Back Tap');
  expect(screen.getByText(/Accessibility, Touch, then Back Tap/)).toBeOnTheScreen();
});
