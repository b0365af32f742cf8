import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH = /^\/?(dev|test|scripts|src\/__tests__)\//;

function listBundledFiles(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string): void {
  const bundledFiles = listBundledFiles(platform);
  // This also confirms that the paths have the form that TOOLING_PATH expects.
  if (!bundledFiles.some((file) => /^\/?App\.tsx$/.test(file))) {
    throw new Error(`The ${platform} source map does not list App.tsx`);
  }
  const toolingFiles = bundledFiles.filter((file) => TOOLING_PATH.test(file));
  if (toolingFiles.length > 0) {
    throw new Error(`The ${platform} bundle contains tooling: ${toolingFiles.join(', ')}`);
  }
  console.log(`${platform}: ${bundledFiles.length} modules, none from dev/, test/ or scripts/`);
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
PLATFORMS.forEach(checkBundle);
