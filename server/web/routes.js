import fastifyStatic from '@fastify/static';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const OPTIONS = { config: { public: true }, schema: { hide: true } };

/** The browser build: its files by their own paths, and its page at `/` and under `/app/`. */
export default async function webRoutes(app) {
  await app.register(fastifyStatic, {
    root: app.config.web.root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
      ),
  });
  for (const url of ['/', '/app', '/app/*']) {
    app.get(url, OPTIONS, (request, reply) => reply.sendFile('index.html'));
  }
  app.get('/*', OPTIONS, (request, reply) => reply.sendFile(request.params['*']));
}
