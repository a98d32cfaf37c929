import { buildCommandLink } from './deepLinks';
import { parseDeepLink } from './parseDeepLink';

const COMMAND_ID = 'c0000001-0000-4000-8000-00000000000a';

test.each(['cuehop://route', 'CUEHOP://Route', 'cuehop://route/', 'cuehop://route?x-source=a'])(
  '%s is a route link',
  (url) => {
    expect(parseDeepLink(url)).toEqual({ type: 'route' });
  },
);

test.each([
  buildCommandLink(COMMAND_ID),
  `${buildCommandLink(COMMAND_ID)}/`,
  `cuehop://OPEN/?command=${COMMAND_ID.toUpperCase()}`,
  `cuehop://open?subcommand=1&command=${COMMAND_ID}&url=https://example.com#x`,
])('%s opens the command', (url) => {
  expect(parseDeepLink(url)).toEqual({ type: 'open', commandId: COMMAND_ID });
});

test.each([
  '',
  'cuehop://',
  'cuehop://routes',
  'cuehop://route/extra',
  'cuehop://open',
  'cuehop://open?command=',
  'cuehop://open?url=mailto:',
  'other://route',
])('%j is invalid', (url) => {
  expect(parseDeepLink(url)).toEqual({ type: 'invalid' });
});
