import { findSchemaViolation, OPERATIONS } from '@/server/tests/support/openapi-operations';

const schemaViolations = [];

function findOperation(method, path) {
  return OPERATIONS.find((operation) => operation.method === method && operation.path === path);
}

export function getSuccessStatus(method, path) {
  return '204' in findOperation(method, path).responses ? 204 : 200;
}

/** A thrown error would read as a lost connection, so a violation fails the test after it ends. */
export function validateResponse(method, path, status, body) {
  const response = { status, type: 'application/json', body };
  const violation = findSchemaViolation(findOperation(method, path), response);
  if (violation) schemaViolations.push(`${method} ${path}: ${violation}`);
}

/** Returns the differences from openapi.json that were found since the last call. */
export function takeSchemaViolations() {
  return schemaViolations.splice(0);
}
