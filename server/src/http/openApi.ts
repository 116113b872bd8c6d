import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  acceptsIdempotencyKey,
  endpoints,
  errorBodySchema,
  idempotencyHeadersSchema,
} from '@carnation/contract';
import type { Endpoint } from '@carnation/contract';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

const binarySchema = z.string().meta({ format: 'binary' });
const namedErrorSchema = errorBodySchema.meta({ id: 'Error' });

function describeContent(
  schema: z.ZodType,
  mediaType = 'application/json',
): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { [mediaType]: { schema } } };
}

function describeSuccess({
  response,
  downloadType,
  isCreation,
}: Endpoint): RouteConfig['responses'] {
  if (downloadType) {
    return { 200: { description: 'A file', ...describeContent(binarySchema, downloadType) } };
  }
  return response.type === 'void'
    ? { 204: { description: 'Success' } }
    : { [isCreation ? 201 : 200]: { description: 'Success', ...describeContent(response) } };
}

function describeEndpoint(operationId: string, endpoint: Endpoint): RouteConfig {
  const body = endpoint.isUpload
    ? describeContent(z.object({ file: binarySchema }), 'multipart/form-data')
    : endpoint.body && describeContent(endpoint.body);
  const headers = acceptsIdempotencyKey(endpoint) ? idempotencyHeadersSchema : undefined;
  return {
    operationId,
    method: endpoint.method.toLowerCase() as RouteConfig['method'],
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    description: `Access level: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    request: { params: endpoint.params, query: endpoint.query, headers, body },
    responses: {
      ...describeSuccess(endpoint),
      default: { description: 'An error', ...describeContent(namedErrorSchema) },
    },
  };
}

export function createOpenApiDocument(publicUrl: string): object {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => ({
      type: 'route' as const,
      route: describeEndpoint(name, endpoint),
    })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Carnation API', version: manifest.version },
    servers: [{ url: publicUrl }],
  });
}
