import { z } from 'zod';
import { parseSettings } from '../config.js';

const FORM = 'must look like https://KEY:SECRET@host/bucket?region=us-east-1';

const hasKeysAndBucket = ({ username, password, pathname }) =>
  username && password && pathname !== '/';

const SETTINGS = {
  S3_URL: z
    .url({ protocol: /^https?$/, error: FORM, abort: true })
    .refine((url) => hasKeysAndBucket(new URL(url)), FORM)
    .optional(),
};

export const readSettings = (env) => ({ s3Url: parseSettings(SETTINGS, env).S3_URL });
