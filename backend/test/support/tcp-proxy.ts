import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `closed` ends a connection at its next packet, and `silent` discards the packet. */
type LinkState = 'open' | 'closed' | 'silent';

/** Forwards a loopback port to a server of the test, so that the test can break the link. */
export class TcpProxy {
  state: LinkState = 'open';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((client) => {
    const upstream = connect(Number(this.target.port || this.defaultPort), this.target.hostname);
    this.forwardPackets(client, upstream);
    this.forwardPackets(upstream, client);
  });
  private readonly target: URL;

  constructor(
    targetUrl: string,
    private readonly defaultPort?: number,
  ) {
    this.target = new URL(targetUrl);
  }

  /** Returns the target's URL with the proxy's address. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.target);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  stop(): void {
    this.sockets.forEach((socket) => socket.destroy());
    this.server.close();
  }

  private forwardPackets(source: Socket, destination: Socket): void {
    this.sockets.add(source.setNoDelay());
    source.on('error', () => source.destroy());
    source.on('close', () => destination.end());
    source.on('data', (packet) => {
      if (this.state === 'open') {
        destination.write(packet);
      } else if (this.state === 'closed') {
        source.destroy();
      }
    });
  }
}
