import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** A loopback server that keeps each request and answers as the test sets in `handleRequest`. */
export class LocalHttpServer {
  readonly requests: (Pick<IncomingMessage, 'url' | 'headers'> & { body: string })[] = [];
  handleRequest: (response: ServerResponse) => void = (response) => response.end();

  private readonly server = createServer((request, response) => {
    void text(request).then((body) => {
      this.requests.push({ url: request.url, headers: request.headers, body });
      this.handleRequest(response);
    });
  });

  /** Returns the server's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  respondWithJson(body: unknown, status = 200): void {
    this.handleRequest = (response) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }

  stop(): void {
    this.server.closeAllConnections();
    this.server.close();
  }
}
