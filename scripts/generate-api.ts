/** Writes server/openapi.json from the server's routes, and the app's API types from that file. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/generated/schema.ts';

const document = execFileSync('poetry', ['-C', 'server', 'run', 'sayso', 'openapi'], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
writeFileSync(DOCUMENT_PATH, document);

// Without the last option, a request field that has a default would be typed as required.
execFileSync(
  'openapi-typescript',
  [DOCUMENT_PATH, '--output', TYPES_PATH, '--default-non-nullable=false'],
  { stdio: 'inherit' },
);
