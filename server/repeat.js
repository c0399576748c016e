/** Runs `job` every `ms` for as long as the server is up. A failure is logged under `name`. */
export function repeat(app, name, ms, job) {
  const run = () => job().catch((err) => app.log.error({ err }, `${name} failed`));
  const timer = setInterval(run, ms).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
