export default async function openapiRoutes(app) {
  app.get(
    '/openapi.json',
    { config: { public: true }, schema: { summary: 'This description of the API' } },
    async () => app.swagger()
  );
}
