export interface UrlParts {
  scheme: string | undefined;
  authority: string | undefined;
  path: string;
  query: string | undefined;
  fragment: string | undefined;
}

/** RFC 3986, appendix B, with the scheme restricted to the grammar of section 3.1. */
const URL_PATTERN =
  /^(?:([a-z][a-z\d+.-]*):)?(?:\/\/([^/?#]*))?([^?#]*)(?:\?([^#]*))?(?:#([\s\S]*))?$/i;

/** Splits any text into URL components, without validating or decoding them. */
export function splitUrl(text: string): UrlParts {
  const [, scheme, authority, path = '', query, fragment] = URL_PATTERN.exec(text) ?? [];
  return { scheme, authority, path, query, fragment };
}
