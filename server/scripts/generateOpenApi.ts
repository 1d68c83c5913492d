// Writes openapi.json from the route schemas. With --check, exits 1 if the file is out of date.
import { readFile, writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../src/http/openApi.ts';
import { ROUTES } from '../src/routes.ts';

const outputUrl = new URL('../openapi.json', import.meta.url);
const content = `${JSON.stringify(buildOpenApiDocument(ROUTES), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, content);
} else if ((await readFile(outputUrl, 'utf8')) !== content) {
  console.error(
    'openapi.json differs from the route schemas. Run "npm run generate" in the repository root.',
  );
  process.exitCode = 1;
}
