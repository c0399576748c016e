// Keeps each statement well under both databases' limits on parameters.
const ROWS_PER_STATEMENT = 1000;

export async function inChunks(rows, run, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < rows.length; start += size) {
    await run(rows.slice(start, start + size));
  }
}
