import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './OperatorError.js';
import { isPrivateAddress } from './privateAddress.js';
import { importFromSubjects } from './subjects.js';

const PORT_RULE = 'must be a number from 0 to 65535';

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8'
);

const SETTINGS = {
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://cosplay.example', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(
      /^(postgres(ql)?:\/\/|:memory:$)/,
      'must look like postgres://user:password@host/database'
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
};

/** Checks environment variables against a zod shape. A blank variable counts as unset. */
export function parseSettings(shape, env) {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = z.object(shape).safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
  throw new OperatorError(problems.join('\n'));
}

/** Stops a server with a public address from running on a development stand-in. */
export function requireWhenPublic(config, name, value, purpose) {
  if (config.isPrivate || value) return;
  throw new OperatorError(`${name} must be set when HOST or PUBLIC_URL is public: ${purpose}.`);
}

/**
 * Reads every setting. What `readSettings(env, config)` returns in a subject's settings.js becomes
 * `config.<subject>`.
 */
export async function loadConfig(env) {
  const settings = parseSettings(SETTINGS, env);
  const publicHost = settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).hostname : settings.HOST;
  const config = {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: path.resolve(settings.DATA_DIR),
    // When unset, it is filled in once the server is listening and knows its port.
    publicUrl: settings.PUBLIC_URL,
    databaseUrl: settings.DATABASE_URL,
    trustProxy: settings.TRUST_PROXY ?? false,
    logLevel: settings.LOG_LEVEL,
    isPrivate: isPrivateAddress(settings.HOST) && isPrivateAddress(publicHost),
  };
  requireWhenPublic(config, 'PUBLIC_URL', config.publicUrl, 'profile links and passkeys use it');
  for (const [subject, { readSettings }] of await importFromSubjects('settings.js')) {
    config[subject] = await readSettings(env, config);
  }
  return config;
}
