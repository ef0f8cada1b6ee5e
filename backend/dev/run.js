// Usage: node dev/run.js <module path without extension> [arguments]
// Nest's dependency injection needs the decorator metadata that tsc emits and tsx does not.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const [entryPoint] = process.argv.splice(2, 1);
// One directory for each entry point and port lets several servers run at once.
const outputDirectory = path.resolve(
  process.env.BUILD_DIRECTORY ?? `.build/${entryPoint}-${process.env.PORT ?? 'default'}`,
);
const compilerPath = createRequire(import.meta.url).resolve('typescript/bin/tsc');

execFileSync(
  process.execPath,
  [compilerPath, '--project', 'tsconfig.dev.json', '--outDir', outputDirectory, '--incremental'],
  { stdio: 'inherit' },
);
await import(pathToFileURL(path.join(outputDirectory, `${entryPoint}.js`)).href);
