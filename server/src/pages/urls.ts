/** appPath is a path of the app's app/stack-routes.tsx, without a leading slash. */
export function createAppUrl(appPath: string): string {
  return `housewarm://${appPath}`;
}

export function appendQuery(path: string, query: Record<string, string>): string {
  return `${path}?${new URLSearchParams(query).toString()}`;
}
