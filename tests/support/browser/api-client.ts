/** Each method resolves to the JSON response body, and rejects unless the status is 2xx. */
export function createApiClient(baseUrl, token?) {
  async function sendRequest(method, requestPath, body?) {
    const response = await fetch(`${baseUrl}${requestPath}`, {
      method,
      headers: {
        // A pooled connection would not survive a server restart.
        Connection: 'close',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${requestPath} returned ${response.status}: ${text}`);
    return text === '' ? undefined : JSON.parse(text);
  }

  return {
    get: (requestPath) => sendRequest('GET', requestPath),
    post: (requestPath, body?) => sendRequest('POST', requestPath, body),
    put: (requestPath, body) => sendRequest('PUT', requestPath, body),
    patch: (requestPath, body) => sendRequest('PATCH', requestPath, body),
    delete: (requestPath) => sendRequest('DELETE', requestPath),
  };
}
