import { existsSync, readdirSync } from 'node:fs';

/** Imports the file of this name from every subject folder that has one: [subject, module]. */
export function importFromSubjects(fileName) {
  const found = readdirSync(import.meta.dirname, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => [name, new URL(`./${name}/${fileName}`, import.meta.url)])
    .filter(([, url]) => existsSync(url));
  return Promise.all(found.map(async ([subject, url]) => [subject, await import(url)]));
}
