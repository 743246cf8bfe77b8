// Exports the production bundles, and fails if one contains a development, test or server file.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server|benchmarks)\/|^\/src\/.*__tests__/;
const ENTRY_SOURCE = '/src/registerApp.tsx';

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

function listBundleSources(platform: string): string[] {
  const outputDirectory = path.join('dist', platform);
  // A native build compiles the bytecode itself, and hermesc has no Linux binary for Arm.
  const options = [
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    '--no-bytecode',
  ];
  execFileSync('expo', ['export', ...options, '--max-workers', '2'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', ...process.env },
  });
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName): IndexedSourceMap =>
      JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')),
    )
    .flatMap(({ sections }) => sections.flatMap((section) => section.map.sources));
}

for (const platform of ['android', 'ios']) {
  const sources = listBundleSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/`);
}
