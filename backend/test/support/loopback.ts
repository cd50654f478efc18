import { once } from 'node:events';
import { createServer } from 'node:http';

/** Stands in for an outside server. `answer(request, response)` may be replaced while it runs. */
export async function startLoopback(answer, host = '127.0.0.1') {
  const server = createServer((request, response) => {
    standIn.requests.push({ url: request.url, headers: request.headers });
    standIn.answer(request, response);
  }).listen(0, host);
  await once(server, 'listening');
  const { port } = server.address();
  const standIn = {
    answer,
    port,
    url: `http://${host}:${port}`,
    requests: [],
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
