import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const servers = [];

afterAll(() => {
  for (const server of servers) {
    server.closeAllConnections();
    server.close();
  }
});

/** Answers the requests with `handlers` in order, and repeats the last one. */
export async function startServer(...handlers) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const handler = handlers[requests.length] ?? handlers.at(-1);
    const { method, url, headers } = request;
    const query = new URLSearchParams(await text(request)).get('data');
    requests.push({ method, url, headers, query });
    handler(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

export function sendJson(body) {
  return (response) => response.end(JSON.stringify(body));
}

export function sendHtml(status) {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<html>Synthetic error</html>');
}

/** Sends all but the last byte, then drops the connection. */
export function sendTruncatedJson(body) {
  return (response) => response.write(JSON.stringify(body).slice(0, -1), () => response.destroy());
}
