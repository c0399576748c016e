import { deriveActivity } from './derive.js';

export default async function feedPlugin(app) {
  app.lifecycle.on('recordsWritten', (written) => deriveActivity(written, app.now()));
}
