import path from 'node:path';

export const readSettings = (env) => ({
  root: path.resolve(env.WEB_DIR || path.join(import.meta.dirname, '../../app/dist')),
});
