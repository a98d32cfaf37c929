export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** A code point takes at least one UTF-16 unit, so short text needs no count. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}
