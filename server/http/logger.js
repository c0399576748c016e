/** Logs a route's pattern and never its address, which can hold a slug, a key or a position. */
export const loggerOptions = (config, print) => ({
  level: config.logLevel,
  stream: { write: (line) => print(line.trimEnd()) },
  serializers: {
    req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    // A driver's error carries the refused row or address in its other fields.
    err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  },
});
