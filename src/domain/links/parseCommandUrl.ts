import { MAX_URL_LENGTH } from '../model/limits';
import { APP_SCHEME } from './schemes';
import { splitUrl, type UrlParts } from './splitUrl';

const ERROR_MESSAGES = {
  empty: 'Enter a link.',
  tooLong: `Use at most ${MAX_URL_LENGTH} characters.`,
  invalidCharacter: 'Remove the line break or hidden character from the link.',
  missingScheme: 'Start the link with its scheme, such as https:// or spotify://.',
  blockedScheme: 'Links that start with javascript:, data: or file: can’t be opened.',
  ownScheme: 'A command can’t open Cuehop itself.',
  invalidHost: 'Add the website’s address, such as https://example.com.',
};

export interface CommandUrlError {
  code: keyof typeof ERROR_MESSAGES;
  message: string;
  /** Set when the text is a web address that lacks only `https://`. */
  suggestedUrl?: string;
}

export type CommandUrlResult = { ok: true; url: string } | { ok: false; error: CommandUrlError };

const BLOCKED_SCHEMES = ['javascript', 'data', 'file'];
const WEB_SCHEMES = ['http', 'https'];

/** Control characters, line and paragraph separators, and unpaired surrogates. */
// eslint-disable-next-line no-control-regex -- matching control characters is the purpose
const INVALID_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f\u2028\u2029\ud800-\udfff]/u;

/** Zero-width spaces and direction marks, which copying from a web page or a message adds. */
const SURROUNDING_WHITESPACE_PATTERN =
  /^[\s\u200b\u200e\u200f\u202a-\u202e\u2060]+|[\s\u200b\u200e\u200f\u202a-\u202e\u2060]+$/g;

/** `example.com`, optionally with a port, path, query or fragment. */
const BARE_WEB_ADDRESS_PATTERN = /^[^\s:/?#@.]+(\.[^\s:/?#@.]+)+(:\d+)?([/?#].*)?$/;

/** Optional user information, a host name or IPv6 literal, and an optional port. */
const WEB_AUTHORITY_PATTERN = /^([^@]*@)?([^\s:@[\]]+|\[[\da-f:.]+\])(:\d*)?$/i;

/** A `%` that starts no escape, or characters that RFC 3986 forbids in a path, query or fragment. */
const ILLEGAL_TEXT_PATTERN = /%(?![\da-fA-F]{2})|[^\w\-.~!$&'()*+,;=:@/?%]+/g;

const IPV6_AUTHORITY_PATTERN = /^\[[\da-f:.]+\](:\d*)?$/i;

export function trimUrl(text: string): string {
  return text.trim().replace(SURROUNDING_WHITESPACE_PATTERN, '');
}

function encodeIllegalText(text: string): string {
  return text.replace(ILLEGAL_TEXT_PATTERN, encodeURIComponent);
}

function buildUrl(scheme: string, { authority, path, query, fragment }: UrlParts): string {
  let url = `${scheme}:`;
  if (authority !== undefined) {
    url += `//${IPV6_AUTHORITY_PATTERN.test(authority) ? authority : encodeIllegalText(authority)}`;
  }
  url += encodeIllegalText(path);
  if (query !== undefined) {
    url += `?${encodeIllegalText(query)}`;
  }
  if (fragment !== undefined) {
    url += `#${encodeIllegalText(fragment)}`;
  }
  return url;
}

function createFailure(code: CommandUrlError['code'], suggestedUrl?: string): CommandUrlResult {
  return { ok: false, error: { code, message: ERROR_MESSAGES[code], suggestedUrl } };
}

/** Validates the text of a command's link. `url` is the percent-encoded form to open. */
export function parseCommandUrl(text: string): CommandUrlResult {
  if (text.trim().length > MAX_URL_LENGTH) {
    return createFailure('tooLong');
  }
  const trimmedText = trimUrl(text);
  if (trimmedText === '') {
    return createFailure('empty');
  }
  if (INVALID_CHARACTER_PATTERN.test(trimmedText)) {
    return createFailure('invalidCharacter');
  }
  if (BARE_WEB_ADDRESS_PATTERN.test(trimmedText)) {
    return createFailure('missingScheme', `https://${trimmedText}`);
  }

  const parts = splitUrl(trimmedText);
  const scheme = parts.scheme?.toLowerCase();
  if (scheme === undefined) {
    return createFailure('missingScheme');
  }
  if (BLOCKED_SCHEMES.includes(scheme)) {
    return createFailure('blockedScheme');
  }
  if (scheme === APP_SCHEME) {
    return createFailure('ownScheme');
  }
  if (WEB_SCHEMES.includes(scheme) && !WEB_AUTHORITY_PATTERN.test(parts.authority ?? '')) {
    return createFailure('invalidHost');
  }
  return { ok: true, url: buildUrl(scheme, parts) };
}
