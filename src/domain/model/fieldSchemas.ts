import * as v from 'valibot';
import tinycolor from 'tinycolor2';
import { parseCommandUrl, trimUrl } from '../links/parseCommandUrl';
import { isWithinLength } from './codePoints';
import { toTimestamp } from './timestamps';

// Each message is shown beside a form field, and after the field's name in an import error.

const ID_MESSAGE = 'Use a valid id.';
const TIMESTAMP_MESSAGE = 'Use a date and time such as 2027-01-04T18:00:00Z.';
const COLOR_MESSAGE = 'Use a colour such as #2f7cf6.';

/** An ISO 8601 date and time with an explicit UTC offset. */
const TIMESTAMP_PATTERN =
  /^[1-8]\d{3}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:?\d{2})$/;

export const idSchema = v.pipe(v.string(ID_MESSAGE), v.uuid(ID_MESSAGE), v.toLowerCase());

export const booleanSchema = v.boolean('Use true or false.');

export const timestampSchema = v.pipe(
  v.string(TIMESTAMP_MESSAGE),
  // RFC 3339 allows a space in place of the T.
  v.transform((text) => text.replace(' ', 'T')),
  v.regex(TIMESTAMP_PATTERN, TIMESTAMP_MESSAGE),
  v.transform(Date.parse),
  v.finite(TIMESTAMP_MESSAGE),
  v.transform(toTimestamp),
);

export const colorSchema = v.pipe(
  v.string(COLOR_MESSAGE),
  v.transform((text) => tinycolor(text)),
  v.check((color) => color.isValid(), COLOR_MESSAGE),
  v.transform((color) => color.toHexString()),
);

export const commandUrlSchema = v.pipe(
  v.string('Enter a link.'),
  v.rawCheck(({ dataset, addIssue }) => {
    const result = dataset.typed ? parseCommandUrl(dataset.value) : null;
    if (result?.ok === false) {
      addIssue({ message: result.error.message });
    }
  }),
  v.transform(trimUrl),
);

export function createTextSchema(maxLength: number, typeMessage = 'Use text.') {
  return v.pipe(
    v.string(typeMessage),
    v.trim(),
    v.check((text) => isWithinLength(text, maxLength), `Use at most ${maxLength} characters.`),
  );
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return v.pipe(createTextSchema(maxLength, emptyMessage), v.nonEmpty(emptyMessage));
}

export function createNumberSchema(min: number, max: number, message: string) {
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export function createIntegerSchema(
  min: number,
  max: number,
  message = `Use a whole number from ${min} to ${max}.`,
) {
  return v.pipe(createNumberSchema(min, max, message), v.integer(message));
}
