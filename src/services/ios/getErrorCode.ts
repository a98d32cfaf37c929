/** Returns the `code` of a native module's rejection, or null for an error thrown in JavaScript. */
export function getErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : null;
}
