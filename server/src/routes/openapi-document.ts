import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { IDEMPOTENCY_HEADER, MAX_IDEMPOTENCY_KEY_LENGTH } from '../middleware/idempotency';
import type { Route } from './define-route';
import { errorSchema } from './schemas/common';
import { streamMessageSchema } from './schemas/notifications';

const JSON_TYPE = 'application/json';

const idempotencyHeaders = z.object({
  [IDEMPOTENCY_HEADER]: z.string().max(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

export type Operation = Omit<Route, 'handle'>;

function describeRoute(route: Operation): RouteConfig {
  const { method, path, operationId, summary, access, params, query, body, response } = route;
  const successResponse: RouteConfig['responses'] = response
    ? {
        200: {
          description: 'Success',
          content: { [route.responseType ?? JSON_TYPE]: { schema: response } },
        },
      }
    : { 204: { description: 'Success' } };
  // A path that cannot be decoded reaches no page, so its error follows the Accept header.
  const errorContent = {
    [JSON_TYPE]: { schema: errorSchema },
    ...(route.responseType === 'text/html' && { 'text/html': { schema: z.string() } }),
  };

  return {
    method,
    path,
    operationId,
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    request: {
      params,
      query,
      headers: access !== 'public' && method !== 'get' ? idempotencyHeaders : undefined,
      body: body && {
        required: !(body instanceof z.ZodOptional),
        content: { [route.bodyType ?? JSON_TYPE]: { schema: body } },
      },
    },
    responses: {
      ...successResponse,
      default: { description: 'Error', content: errorContent },
    },
  };
}

export function createOpenApiDocument(
  operations: Operation[],
): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const operation of operations) registry.registerPath(describeRoute(operation));

  return new OpenApiGeneratorV31([...registry.definitions, streamMessageSchema]).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Housewarm API',
      version: '1.0.0',
      description:
        'The WebSocket at /stream takes {"token"} as its first message and then sends StreamMessage values.',
    },
  });
}
