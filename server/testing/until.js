import { setTimeout } from 'node:timers/promises';

/** Resolves to the first truthy value of `look()`, for states that no event announces. */
export async function until(look, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await look();
    if (value) return value;
    await setTimeout(5);
  }
  throw new Error(`This never came true: ${look}`);
}
