/** Exports the production app for iOS and Android and fails if a bundle holds development code. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_STRINGS = ['sayso.test', 'fake-push-token', 'configureServices'];

// Source maps list every bundled module, with a path relative to the project root.
const DEVELOPMENT_MODULE = /^\/?(dev|test)\//;
const ENTRY_MODULE = /^\/?index\.ts$/;

function findProblems(bundlePath: string): string[] {
  const bundle = readFileSync(bundlePath);
  const modules: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(`${bundlePath}: ${(bundle.length / 1e6).toFixed(2)} MB, ${modules.length} modules`);
  if (!modules.some((name) => ENTRY_MODULE.test(name))) {
    throw new Error(`The source map of ${bundlePath} does not list index.ts`);
  }
  return [
    ...modules.filter((name) => DEVELOPMENT_MODULE.test(name)),
    ...DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
  ];
}

const args = ['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])];
// Hermes has no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
execFileSync('expo', args, {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});

for (const platform of PLATFORMS) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.{hbc,js}`);
  if (!bundlePath) throw new Error(`The export has no bundle for ${platform}`);
  const problems = findProblems(bundlePath);
  if (problems.length > 0) throw new Error(`${bundlePath} contains ${problems.join(', ')}`);
}
