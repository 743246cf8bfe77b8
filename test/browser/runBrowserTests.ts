// Starts `npm run dev` on a temporary market and database, and runs the browser tests against it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { runAdminStatement } from '@/dev/database/createDatabase';
import { getDevDatabaseUrl, replaceDatabaseName } from '@/dev/database/databaseUrl';
import { writeMarketFiles } from './writeMarketFiles';

function waitForPreviewUrl(devProcess) {
  return new Promise((resolve, reject) => {
    devProcess.on('exit', (code) => reject(new Error(`dev/start.ts exited with code ${code}`)));
    createInterface(devProcess.stdout).on('line', (line) => {
      const match = /^Web preview: (\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });
}

/** Metro builds on the first request, which on a cold cache takes longer than a test may. */
async function buildBundle(previewUrl) {
  const html = await (await fetch(previewUrl)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The bundle failed with HTTP ${response.status}: ${body}`);
}

async function runBrowserTests() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'pyojeong-market-'));
  const databaseName = `pyojeong_browser_${process.pid}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  writeMarketFiles(dataDirectory);

  const devProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--port', '0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      PORT: '0',
      DATABASE_URL: databaseUrl,
      MARKET_DATA_DIRECTORY: dataDirectory,
      MARKET_DATA_END_DATE: undefined,
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      FORCE_COLOR: '0',
    },
  });
  const devExit = once(devProcess, 'exit');
  try {
    const previewUrl = await waitForPreviewUrl(devProcess);
    await buildBundle(previewUrl);
    const jestArguments = [...process.argv.slice(2), '--runInBand', '--selectProjects', 'browser'];
    const jestProcess = spawn('jest', jestArguments, {
      stdio: 'inherit',
      env: { ...process.env, PREVIEW_URL: previewUrl },
    });
    const [exitCode] = await once(jestProcess, 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    devProcess.kill();
    await devExit;
    rmSync(dataDirectory, { recursive: true });
    await runAdminStatement(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  }
}

runBrowserTests();
