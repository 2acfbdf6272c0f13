/** Exports the production iOS and Android bundles, and fails if they hold code from a dev/ directory. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: {
      ...process.env,
      APP_VARIANT: 'production',
      API_URL: 'https://api.example.com',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`No source map in ${bundleDirectory}.`);
  const sourceMapPath = path.join(bundleDirectory, sourceMapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

  if (!sources.includes('/src/Root.tsx'))
    throw new Error(`${sourceMapPath} does not list the app's sources.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds dev code: ${devSources.join(', ')}`);

  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of bytecode from ${sources.length} modules, none from dev/`,
  );
}
