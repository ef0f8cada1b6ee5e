// Starts the dev server, waits until it answers, then starts Expo. Either one's exit stops both.
import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const API_PORT = process.env.PORT ?? '3000';
const APP_PORT = process.env.APP_PORT ?? '8081';

const children: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startNode(
  args: string[],
  options: { cwd?: string; env: Record<string, string>; readsInput: boolean },
): void {
  const child = spawn(process.execPath, args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: [options.readsInput ? 'inherit' : 'ignore', 'inherit', 'inherit'],
  });
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  children.push(child);
}

async function waitUntilServerAnswers(): Promise<void> {
  while (!(await fetch(`http://localhost:${API_PORT}/health`).catch(() => null))?.ok) {
    await sleep(500);
  }
}

async function startDev(): Promise<void> {
  if (!existsSync('backend/node_modules')) {
    console.error("The server's packages are missing. Run: npm ci --prefix backend");
    stopAll(1);
  }
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));

  startNode(['--enable-source-maps', 'dev/run.js', 'dev/main'], {
    cwd: 'backend',
    env: { PORT: API_PORT },
    readsInput: false,
  });
  await waitUntilServerAnswers();

  console.log(`
Browser preview: http://localhost:${APP_PORT}
Phone:           scan the QR code below with a development build, on the same network
Sign-in codes are printed here.
`);
  startNode([require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--port', APP_PORT], {
    env: { EXPO_PUBLIC_DEV_API_PORT: API_PORT },
    readsInput: true,
  });
}

void startDev();
