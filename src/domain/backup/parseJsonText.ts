import { createFileError, type BackupError } from './backupErrors';

/** True if `text` opens a JSON object and ends before closing it. */
function isTruncatedObject(text: string): boolean {
  if (!/^\{\s*("|$)/.test(text)) {
    return false;
  }
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (!isInString) {
      depth += Number(character === '{') - Number(character === '}');
    } else if (character === '\\') {
      index += 1;
    } else if (character === '\n') {
      // A string cannot span lines: a quote is missing, not the end of the file.
      return false;
    }
  }
  return depth > 0;
}

function getSyntaxError(text: string): BackupError {
  if (text === '') {
    return createFileError('empty');
  }
  // UTF-16 without a BOM is valid UTF-8, with a NUL beside each ASCII character.
  if (text.includes('"\0')) {
    return createFileError('wrongEncoding');
  }
  return createFileError(isTruncatedObject(text) ? 'truncated' : 'notJson');
}

export function parseJsonText(
  text: string,
): { ok: true; value: unknown } | { ok: false; error: BackupError } {
  // `trim` also removes a BOM.
  const trimmedText = text.trim();
  try {
    return { ok: true, value: JSON.parse(trimmedText) };
  } catch {
    return { ok: false, error: getSyntaxError(trimmedText) };
  }
}
