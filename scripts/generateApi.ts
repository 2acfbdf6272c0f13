/** Writes server/openapi.json and the app's types from it. With --check, fails if either is out of date. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.ts';

function updateFile(path: string, content: string): void {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is out of date. Run: npm run generate:api`);
    process.exit(1);
  }
}

updateFile(
  OPENAPI_PATH,
  execFileSync('.venv/bin/python', ['-m', 'seaward', 'openapi'], { cwd: 'server', encoding: 'utf8' }),
);
updateFile(TYPES_PATH, execFileSync('npx', ['openapi-typescript', OPENAPI_PATH], { encoding: 'utf8' }));
