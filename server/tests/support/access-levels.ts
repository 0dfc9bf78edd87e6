import openApiDocument from '../../openapi.json';

export const API_OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    method,
    path,
    access: operation['x-access'],
  })),
);

export function fillPath(path, parameters) {
  return path.replace(/\{(\w+)\}/g, (_, name) => parameters[name] ?? 'unknown');
}
