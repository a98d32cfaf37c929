import { APP_SCHEME } from './schemes';

export const ROUTE_LINK = `${APP_SCHEME}://route`;

export function buildCommandLink(commandId: string): string {
  return `${APP_SCHEME}://open?command=${encodeURIComponent(commandId)}`;
}
