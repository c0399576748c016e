import { z } from 'zod';
import { parseSettings, requireWhenPublic } from '../config.js';

const SETTINGS = {
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
};

export function readSettings(env, config) {
  const { SMTP_URL, MAIL_FROM } = parseSettings(SETTINGS, env);
  requireWhenPublic(config, 'SMTP_URL', SMTP_URL, 'sign-in codes are sent through it');
  return { smtpUrl: SMTP_URL, mailFrom: MAIL_FROM };
}
