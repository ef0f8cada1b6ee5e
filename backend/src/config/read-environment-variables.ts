import { existsSync } from 'node:fs';
import type { EnvironmentVariables } from './environment.js';

/** Returns the process's variables, completed from `.env` if that file exists. */
export function readEnvironmentVariables(): EnvironmentVariables {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}
