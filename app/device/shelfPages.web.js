// IndexedDB charges for each value that it reads, whatever its size. So a shelf's `[key, text]`
// rows are spread over a few hundred pages, by the random end of their ids.

export const pageOf = (shelf, key) => `${shelf}/${key.slice(-2)}`;
export const shelfOf = (name) => name.split('/', 1)[0];

const isRow = (row) => typeof row?.[0] === 'string' && typeof row[1] === 'string';

/** A value that is no page is one row under its own name, so that the stash sees and keeps it. */
export function rowsIn(name, page) {
  if (page === undefined) return [];
  if (Array.isArray(page) && page.every(isRow)) return page;
  const text = typeof page === 'string' ? page : JSON.stringify(page);
  return [[name.slice(name.indexOf('/') + 1), text]];
}

/** Gathers `[name, text]` values, each named `shelf/key`, into a Map of pages by name. */
export function gatherPages(values) {
  const pages = new Map();
  for (const [name, text] of values) {
    const [row] = rowsIn(name, text);
    const pageName = pageOf(shelfOf(name), row[0]);
    if (!pages.has(pageName)) pages.set(pageName, []);
    pages.get(pageName).push(row);
  }
  return pages;
}
