import * as v from 'valibot';

export const CODE_DIGIT_COUNT = 8;
const MAX_FIRST_NAME_LENGTH = 40;

/** The length of `text` as the server counts it. An emoji can be two UTF-16 units and one code point. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your email address.'),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address like name@example.com.'),
);

export const codeSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`), `Enter the ${CODE_DIGIT_COUNT} digits from the email.`),
);

export const firstNameSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim().replace(/\s+/g, ' ')),
  v.nonEmpty('Enter your first name.'),
  v.regex(/\p{L}/u, 'A name needs at least one letter.'),
  v.check(
    (name) => countCodePoints(name) <= MAX_FIRST_NAME_LENGTH,
    `Use ${MAX_FIRST_NAME_LENGTH} characters or fewer.`,
  ),
);
