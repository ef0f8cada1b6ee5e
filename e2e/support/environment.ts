import { execFileSync } from 'node:child_process';

export const API_PORT = process.env.E2E_API_PORT ?? '3091';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8091';
export const API_URL = `http://localhost:${API_PORT}`;

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = `/deftera_e2e_${API_PORT}`;

/** A database of the tests' own, on the server that `DATABASE_URL` names. */
export const DATABASE_URL = databaseUrl.href;

export const TIME_ZONE = 'America/New_York';

/** The date that the app sees. */
export function getToday() {
  return new Date().toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
}
