import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithError } from './exit-with-error';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runManageCommand } from './server-process';

const SCHEMA_PATH = 'server/openapi.yaml';
const GENERATED_DIRECTORY = 'src/services/api/generated';

async function generateApi(baseDirectory: string): Promise<void> {
  const schemaPath = path.join(baseDirectory, SCHEMA_PATH);
  mkdirSync(path.dirname(schemaPath), { recursive: true });
  runManageCommand(['spectacular', '--validate', '--fail-on-warn', '--file', schemaPath]);

  // The package is ESM-only and this script runs as CommonJS.
  const { createClient } = await import('@hey-api/openapi-ts');
  await createClient({
    input: schemaPath,
    output: { path: path.join(baseDirectory, GENERATED_DIRECTORY), entryFile: false },
    logs: { file: false, level: 'warn' },
    plugins: [
      '@hey-api/typescript',
      { name: 'zod', dates: { offset: true }, requests: false, responses: false },
    ],
  });
}

function listGeneratedFiles(baseDirectory: string): string[] {
  const fileNames = readdirSync(path.join(baseDirectory, GENERATED_DIRECTORY));
  return [SCHEMA_PATH, ...fileNames.map(name => path.join(GENERATED_DIRECTORY, name))];
}

function readOptionalFile(baseDirectory: string, relativePath: string): string | null {
  const filePath = path.join(baseDirectory, relativePath);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
}

async function checkApi(): Promise<void> {
  const expectedDirectory = path.join(OUTPUT_DIRECTORY, 'api-check');
  await generateApi(expectedDirectory);
  const files = new Set([expectedDirectory, ROOT_DIRECTORY].flatMap(listGeneratedFiles));
  const staleFiles = [...files].filter(
    file => readOptionalFile(expectedDirectory, file) !== readOptionalFile(ROOT_DIRECTORY, file),
  );
  if (staleFiles.length > 0) {
    exitWithError(`Out of date: ${staleFiles.join(', ')}. Run: npm run api:generate`);
  }
  console.log('The OpenAPI file and the generated API code are up to date.');
}

if (process.argv.includes('--check')) {
  checkApi();
} else {
  generateApi(ROOT_DIRECTORY);
}
