import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const MAX_DEPTH = 16;
// For each IP address. A whole convention hall can be behind one address.
const REQUESTS_PER_MINUTE = 60_000;

const say = defineMessages('protect', {
  tooDeep: `This request is nested more than ${MAX_DEPTH} levels deep.`,
  nul: 'Text cannot contain a NUL character.',
  rateLimited: 'Too many tries. Wait {{after}}, then try again.',
});

function checkStorable(value, depth = 0) {
  if (typeof value === 'string') {
    if (value.includes('\0')) throw new Refusal(400, 'invalid', say('nul'));
  } else if (value && typeof value === 'object' && !Buffer.isBuffer(value)) {
    if (depth > MAX_DEPTH) throw new Refusal(400, 'invalid', say('tooDeep'));
    for (const inner of Object.values(value)) checkStorable(inner, depth + 1);
  }
}

function helmetOptions({ publicUrl }) {
  const isHttps = Boolean(publicUrl?.startsWith('https:'));
  return {
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  };
}

/** Security headers, rate limits, and the limits that hold for all input. */
export async function protect(app) {
  await app.register(helmet, helmetOptions(app.config));
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (request, { after }) =>
      new Refusal(429, 'rate_limited', say('rateLimited', { after })),
  });
  app.addHook('preValidation', async ({ body, query, params }) =>
    checkStorable([body, query, params])
  );
}
