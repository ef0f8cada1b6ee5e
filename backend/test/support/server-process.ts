import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { vi } from 'vitest';

const OUTPUT_DIRECTORY = '.build/release-test';
const MAX_HEAP_MEGABYTES = 192;

export async function compileReleaseServer(): Promise<void> {
  await promisify(execFile)(process.execPath, [
    createRequire(import.meta.url).resolve('typescript/bin/tsc'),
    '--project',
    'tsconfig.build.json',
    '--outDir',
    OUTPUT_DIRECTORY,
    '--noCheck',
  ]);
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The release entry point in a process of its own, with a capped heap. */
export class ServerProcess {
  /** Everything that the process has logged. */
  output = '';
  private readonly exit: Promise<unknown>;

  private constructor(
    private readonly child: ChildProcess,
    readonly url: string,
  ) {
    this.exit = once(child, 'exit');
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk: Buffer) => (this.output += chunk.toString()));
    }
  }

  static async start(environment: Record<string, string>): Promise<ServerProcess> {
    const port = await findFreePort();
    const child = spawn(
      process.execPath,
      [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, `${OUTPUT_DIRECTORY}/main.js`],
      {
        env: {
          PORT: String(port),
          DATABASE_POOL_SIZE: '3',
          MAIL_FROM: 'no-reply@deftera.test',
          // An empty value overrides a developer's .env file and counts as unset.
          LLM_BASE_URL: '',
          TRANSCRIPTION_BASE_URL: '',
          FX_RATES_URL: '',
          ...environment,
        },
      },
    );
    const server = new ServerProcess(child, `http://127.0.0.1:${port}`);
    await vi.waitFor(() => fetch(`${server.url}/health`), { timeout: 25_000 });
    return server;
  }

  /** Resolves when the process has ended. */
  async stop(signal: NodeJS.Signals): Promise<void> {
    this.child.kill(signal);
    await this.exit;
  }
}
