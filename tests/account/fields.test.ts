import * as v from 'valibot';

import { codeSchema, emailSchema, firstNameSchema } from '@/account/fields';

test('an email ignores case and surrounding spaces', () => {
  expect(v.parse(emailSchema, ' Ana@Example.com ')).toBe('ana@example.com');
});

test.each(['', 'ana', 'ana@example', 'ana @example.com', 'a@b@example.com'])(
  'the email %j is refused',
  (text) => {
    expect(v.is(emailSchema, text)).toBe(false);
  },
);

test.each([' 0123 4567\n', '0123-4567', '０１２３４５６７'])('the code %j is 01234567', (text) => {
  expect(v.parse(codeSchema, text)).toBe('01234567');
});

test.each(['0123456', '012345678', 'abcdefgh'])('the code %j is refused', (text) => {
  expect(v.is(codeSchema, text)).toBe(false);
});

test.each([
  ['  Mary   Jo ', 'Mary Jo'],
  ['Keʻala', 'Keʻala'],
  ['𠮷'.repeat(40), '𠮷'.repeat(40)],
])('the first name %j is %j', (text, expectedName) => {
  expect(v.parse(firstNameSchema, text)).toBe(expectedName);
});

test.each([
  [' ', 'Enter your first name.'],
  ['123', 'A name needs at least one letter.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('the first name %j is refused with %j', (text, expectedMessage) => {
  expect(() => v.parse(firstNameSchema, text)).toThrow(expectedMessage);
});
