import { Agent } from 'node:http';

const keepAliveAgent = new Agent({ keepAlive: true });

/** A supertest plugin. It skips writes, because the server can close a socket to refuse a body. */
export function reuseConnection(request) {
  if (request.method === 'GET') request.agent(keepAliveAgent);
}

/** A later server can listen on the same port, and would be sent requests on a closed socket. */
export function closeIdleConnections() {
  for (const socket of Object.values(keepAliveAgent.freeSockets).flat()) socket.destroy();
}
