/** Inserts a zero-width space before the "@", so that a long `email` wraps there instead of within a word. */
export function allowEmailLineBreaks(email: string): string {
  return email.replace('@', '\u200B@');
}
