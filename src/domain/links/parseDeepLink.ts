import { APP_SCHEME } from './schemes';
import { splitUrl } from './splitUrl';

export type DeepLink =
  { type: 'route' } | { type: 'open'; commandId: string } | { type: 'invalid' };

const COMMAND_PARAMETER_PATTERN = /(?:^|&)command=([^&/]+)/;

/** Ignores letter case, a trailing slash and extra parameters. */
export function parseDeepLink(url: string): DeepLink {
  const { scheme, authority, path, query = '' } = splitUrl(url.trim().toLowerCase());
  if (scheme !== APP_SCHEME || (path !== '' && path !== '/')) {
    return { type: 'invalid' };
  }
  if (authority === 'route') {
    return { type: 'route' };
  }
  const commandId = COMMAND_PARAMETER_PATTERN.exec(query)?.[1];
  return authority === 'open' && commandId ? { type: 'open', commandId } : { type: 'invalid' };
}
