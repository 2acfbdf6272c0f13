/** "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export function joinWords(words: readonly string[], conjunction = 'and'): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps `text` on one line. */
export function replaceBreakingSpaces(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Keeps each time in `text` on one line with its period and zone: "3 PM HST". */
export function replaceSpacesInTimes(text: string): string {
  return text.replace(/\d+ [AP]M( [A-Z]\w+T\b)?/g, replaceBreakingSpaces);
}
