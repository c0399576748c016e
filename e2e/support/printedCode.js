/** The latest sign-in code that the server printed for an email address. */
export function printedCode(lines, email) {
  const line = lines.findLast((text) => text.includes(email.toLowerCase()));
  if (!line) throw new Error(`The server printed no code for ${email}.`);
  return line.match(/\d{6}$/)[0];
}
