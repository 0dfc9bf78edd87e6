import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import document from '../../openapi.json';

const JSON_TYPE = 'application/json';

// Strict mode would reject "components", which is an OpenAPI keyword.
const ajv = addFormats(new Ajv({ strict: false }));

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** inputSchema has one property for each parameter, and "body" for the request body. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => {
    const { parameters = [], requestBody, responses } = operation;
    const [bodyType, bodyContent] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const inputs = bodyContent
      ? [...parameters, { name: 'body', required: true, schema: bodyContent.schema }]
      : parameters;
    const inputSchema = {
      type: 'object',
      properties: Object.fromEntries(inputs.map(({ name, schema }) => [name, schema])),
      required: inputs.filter((input) => input.required).map((input) => input.name),
    };
    return { method, path, parameters, bodyType, inputSchema, responses };
  }),
);

const validatorsBySchema = new Map();

function getValidator(schema) {
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components: document.components }));
  }
  return validatorsBySchema.get(schema);
}

/** Returns how response differs from what openapi.json declares, or undefined when it conforms. */
export function findSchemaViolation({ responses }, response) {
  const declaration = response.status < 400 ? responses[response.status] : responses.default;
  if (!declaration) return `undeclared status ${response.status}`;
  if (!declaration.content) return undefined;
  const schema = declaration.content[response.type]?.schema;
  if (!schema) return `undeclared content type ${response.type}`;
  if (response.type !== JSON_TYPE) return undefined;
  const validateBody = getValidator(schema);
  return validateBody(response.body) ? undefined : ajv.errorsText(validateBody.errors);
}

function encodeValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

/** An empty or dot segment would select another route, so it becomes an invalid escape. */
function encodePathSegment(value) {
  return encodeValue(value).replace(/^\.*$/, '%');
}

/** Creates the request for an input that has the properties of operation.inputSchema. */
export function createOperationRequest(user, { method, path, parameters, bodyType }, input) {
  const request = user.api[method](
    path.replace(/\{(\w+)\}/g, (_, name) => encodePathSegment(input[name])),
  );
  for (const { name, in: location } of parameters) {
    if (input[name] === undefined) continue;
    if (location === 'header') request.set(name, encodeValue(input[name]));
    if (location === 'query') {
      for (const value of [input[name]].flat()) request.query(`${name}=${encodeValue(value)}`);
    }
  }

  if (bodyType === JSON_TYPE) return request.type(JSON_TYPE).send(JSON.stringify(input.body));
  for (const [name, value] of Object.entries({ ...input.body }).slice(0, 5)) {
    if (Buffer.isBuffer(value)) request.attach(name, value, 'upload');
    else request.field(encodeValue(name), encodeValue(value));
  }
  return request;
}
