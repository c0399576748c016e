import { z } from 'zod';
import { parseSettings } from '../config.js';

const DEFAULT_APP_ID = 'app.cosplayplanner';
const appId = z.string().regex(/^[\w-]+(\.[\w-]+)+$/, `must look like ${DEFAULT_APP_ID}`);

const fingerprint = z
  .string()
  .overwrite((typed) => typed.replaceAll(':', '').toUpperCase())
  .regex(/^[0-9A-F]{64}$/, 'must be SHA-256 fingerprints in hexadecimal, separated by commas')
  .transform((hex) => hex.match(/../g).join(':'));

const SETTINGS = {
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  IOS_BUNDLE_ID: appId.default(DEFAULT_APP_ID),
  ANDROID_PACKAGE: appId.default(DEFAULT_APP_ID),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.trim().split(/\s*,\s*/))
    .pipe(z.array(fingerprint))
    .default([]),
};

/** Which phone apps may open this server's links and use its passkeys. */
export function readSettings(env) {
  const settings = parseSettings(SETTINGS, env);
  return {
    appleTeamId: settings.APPLE_TEAM_ID,
    iosBundleId: settings.IOS_BUNDLE_ID,
    androidPackage: settings.ANDROID_PACKAGE,
    androidCertSha256: settings.ANDROID_CERT_SHA256,
  };
}
