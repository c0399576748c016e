import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';
import { limitInput } from './inputLimits.js';

// For each IP address. A whole convention hall can be behind one address.
const REQUESTS_PER_MINUTE = 60_000;

const say = defineMessages('protect', {
  rateLimited: 'Too many tries. Wait {{after}}, then try again.',
});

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

// A phone's own HTTP cache would keep an account's answers on disk after signing out.
async function forbidCaching(request, reply) {
  if (request.headers.authorization) reply.header('cache-control', 'no-store');
}

/** Security headers, rate limits, and the limits that hold for all input. */
export async function protect(app) {
  // Fastify's plugin for helmet would work the headers out again for each request.
  const setHeaders = helmet(helmetOptions(app.config));
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));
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
  app.addHook('onRequest', forbidCaching);
  limitInput(app);
}
