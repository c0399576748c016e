// A browser can only buzz, which is too much for a tick.
export function tick() {}
