import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

const problem = z
  .object({ code: z.string(), message: z.string() })
  .describe('A refusal or a failure');

function describeRoute(document) {
  const { schema = {}, url, route } = document;
  const response = { ...(schema.response ?? { 200: z.unknown() }), default: problem };
  const security = route.config?.public ? [] : [{ bearer: [] }];
  const tags = [url.split('/')[1]];
  return jsonSchemaTransform({ ...document, schema: { ...schema, response, security, tags } });
}

/** Collects every route's zod schemas into an OpenAPI description. */
export default async function openapiPlugin(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cosplay Project Planner', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
}
