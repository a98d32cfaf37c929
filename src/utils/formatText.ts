import { isWithinLength, truncateToCodePoints } from '../domain/model/codePoints';

const MAX_INLINE_NAME_LENGTH = 18;

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** "1 scene", "1,000 scenes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: string[]): string {
  return items.length <= 2
    ? items.join(' and ')
    : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

export function quoteName(name: string): string {
  return `“${name}”`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Shortens a name that shares a line with others. */
export function shortenName(name: string): string {
  return isWithinLength(name, MAX_INLINE_NAME_LENGTH)
    ? name
    : `${truncateToCodePoints(name, MAX_INLINE_NAME_LENGTH - 1).trimEnd()}…`;
}
