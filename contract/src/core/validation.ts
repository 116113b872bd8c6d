import { z } from 'zod';
import {
  extractDigits,
  isStorableText,
  normalizeBodyText,
  normalizeEmail,
  normalizeName,
  normalizeSearchText,
  splitCharacters,
} from '../rules/text';

/** The `params` of a custom zod issue. The app translates `rule`. */
export interface ValidationParams {
  rule: 'required' | 'tooShort' | 'tooLong' | 'invalidCharacters' | 'invalidEmail' | 'invalidCode';
  limit?: number;
}

/** Caps stacked combining marks. The longest emoji sequence has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 20;
export const MAX_SEARCH_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@<>()[\],;:"\\]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
export const SIGN_IN_CODE_LENGTH = 6;

interface Violation {
  message: string;
  params: ValidationParams;
}

function createViolation(
  message: string,
  rule: ValidationParams['rule'],
  limit?: number,
): Violation {
  return { message, params: { rule, limit } };
}

function findLengthViolation(text: string, minLength: number, maxLength: number): Violation | null {
  const characters = splitCharacters(text);
  const message = `must have ${minLength} to ${maxLength} characters, received ${characters.length}`;
  if (characters.length > maxLength) {
    return createViolation(message, 'tooLong', maxLength);
  }
  if (characters.length < minLength) {
    return createViolation(message, text === '' ? 'required' : 'tooShort', minLength);
  }
  return characters.some(character => character.length > MAX_CODE_UNITS_PER_CHARACTER)
    ? createViolation(
        `must not have a character of more than ${MAX_CODE_UNITS_PER_CHARACTER} code units`,
        'invalidCharacters',
      )
    : null;
}

/** The base of every free-form string in a request. */
export const storableStringSchema = z.string().refine(isStorableText, {
  ...createViolation('must not contain NUL or a lone surrogate', 'invalidCharacters'),
  abort: true,
});

function createNormalizedSchema(
  normalize: (text: string) => string,
  minLength: number,
  maxLength: number,
): z.ZodString {
  return storableStringSchema
    .overwrite(normalize)
    .superRefine((text, context) => {
      const violation = findLengthViolation(text, minLength, maxLength);
      if (violation) {
        context.addIssue({ code: 'custom', ...violation });
      }
    })
    .meta({ description: `${minLength} to ${maxLength} user-perceived characters` });
}

/** Text that can span lines: a post, a message, a description. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return createNormalizedSchema(normalizeBodyText, minLength, maxLength);
}

/** Text on one line: a name, a title, a venue. */
export function createNameSchema(minLength: number, maxLength: number): z.ZodString {
  return createNormalizedSchema(normalizeName, minLength, maxLength);
}

/** Parses to the form that `searchName` columns hold. */
export const searchQuerySchema = createNormalizedSchema(normalizeSearchText, 0, MAX_SEARCH_LENGTH);

export const emailSchema = storableStringSchema
  .overwrite(normalizeEmail)
  .refine(
    email => email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email),
    createViolation('must be an e-mail address', 'invalidEmail'),
  );

export const signInCodeSchema = z
  .string()
  .max(200, { abort: true })
  .overwrite(extractDigits)
  .refine(
    code => code.length === SIGN_IN_CODE_LENGTH,
    createViolation(`must have ${SIGN_IN_CODE_LENGTH} digits`, 'invalidCode'),
  );
