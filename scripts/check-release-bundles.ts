// Reads the source maps of `expo export`, and fails when a bundle holds a module from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function listBundledModules(platform: string): string[] {
  const bundleDirectory = join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const modulePaths = listBundledModules(platform);
  if (!modulePaths.includes('/app/app.tsx')) {
    throw new Error(
      `the ${platform} source map does not list /app/app.tsx, so its paths cannot be checked`,
    );
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    /^\/(dev|test|backend)\//.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${platform} bundle holds ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
