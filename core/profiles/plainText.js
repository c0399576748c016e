// Control characters, and the marks that would turn the direction of the text after them.
const UNPRINTABLE = /[^\P{Cc}\n]|[\u202a-\u202e\u2066-\u2069\ufffe\uffff]/gu;

/** Text that is safe to set beside other people's: lines and printable characters only. */
export const plainLines = (text) =>
  text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

export const plainLine = (text) => plainLines(text).replace(/ *\n\s*/g, ' ');
