import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { Client } from 'pg';
import { spawnServer } from './spawnServer';
import { TestClient } from './TestClient';
import { createTestDatabase, reserveTestDatabase } from './testDatabase';

const DATES = ['2026-11-04', '2026-11-05', '2026-11-06'];

let database;
let rootDirectory;
let serverProcess;

function writeMarketFiles(code, dates = DATES) {
  const dataDirectory = mkdtempSync(path.join(rootDirectory, 'market-'));
  const candleRows = dates.map((date) => `${date},100,100,100,100,10`);
  mkdirSync(path.join(dataDirectory, 'candles'));
  writeFileSync(
    path.join(dataDirectory, 'stocks.csv'),
    `code,nameKo,nameEn,market,sector,marketCap,listed\n${code},가람전자,Garam,KOSPI,기계,1000,true\n`,
  );
  writeFileSync(
    path.join(dataDirectory, 'candles', `${code}.csv.gz`),
    gzipSync(['date,open,high,low,close,volume', ...candleRows].join('\n')),
  );
  return dataDirectory;
}

async function restartDevServer(dataDirectory, endDate = '') {
  await serverProcess?.stop();
  serverProcess = spawnServer('dev/server.ts', {
    DATABASE_URL: database.url,
    MARKET_DATA_DIRECTORY: dataDirectory,
    MARKET_DATA_END_DATE: endDate,
  });
  return new TestClient(await serverProcess.waitForPort());
}

beforeEach(() => {
  database = reserveTestDatabase();
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'pyojeong-'));
});

afterEach(async () => {
  await serverProcess.stop();
  await database.drop();
  rmSync(rootDirectory, { recursive: true });
});

test('creates its database and has the whole directory in its first response', async () => {
  const client = await restartDevServer(writeMarketFiles('000010'));

  const response = await client.get('/stocks?market=KOSPI');

  expect(response.body).toMatchObject([{ code: '000010', nameEn: 'Garam', sector: '기계' }]);
  expect(response.headers['access-control-allow-origin']).toBe('*');
  expect(await client.getBody('/dev/source')).toEqual({ isSample: false });
});

test('serves data that is dated after the system clock', async () => {
  const dates = ['2099-01-05', '2099-01-06'];
  const client = await restartDevServer(writeMarketFiles('000010', dates));

  expect((await client.getDailyColumns('000010')).date).toEqual(dates);
});

test('keeps nothing of an earlier dataset', async () => {
  await (await restartDevServer(writeMarketFiles('000010'))).getSeries('000010');

  const client = await restartDevServer(writeMarketFiles('000020'));

  expect(await client.getStocks('KOSPI')).toMatchObject([{ code: '000020' }]);
  expect((await client.get('/candles?code=000010')).status).toBe(404);
});

test('sends an increment after the end date moves forward', async () => {
  const dataDirectory = writeMarketFiles('000010');
  const { cursor } = await (await restartDevServer(dataDirectory, DATES[1])).getSeries('000010');

  const client = await restartDevServer(dataDirectory);
  await client.waitUntilIngested();

  expect(await client.getSeries('000010', cursor)).toMatchObject({
    stock: { quote: { date: DATES[2] } },
    candles: { D: { date: DATES.slice(1) } },
  });
});

test('keeps no later candle or quote after the end date moves back', async () => {
  const dataDirectory = writeMarketFiles('000010');
  const { cursor } = await (await restartDevServer(dataDirectory)).getSeries('000010');

  const client = await restartDevServer(dataDirectory, DATES[1]);

  expect(await client.getSeries('000010', cursor)).toMatchObject({
    incrementFrom: null,
    stock: { quote: { date: DATES[1] } },
    candles: { D: { date: DATES.slice(0, 2) } },
  });
});

test('refuses to change the dataset under a running dev server', async () => {
  const client = await restartDevServer(writeMarketFiles('000010'));

  const secondProcess = spawnServer('dev/server.ts', {
    DATABASE_URL: database.url,
    MARKET_DATA_DIRECTORY: writeMarketFiles('000020'),
  });

  await expect(secondProcess.waitForPort().finally(() => secondProcess.stop())).rejects.toThrow(
    'Another dev server is running on this database',
  );
  expect(await client.getStocks('KOSPI')).toMatchObject([{ code: '000010' }]);
});

test('refuses a database whose market data it did not store', async () => {
  database = await createTestDatabase();
  const databaseClient = new Client(database.url);
  await databaseClient.connect();
  await databaseClient.query(
    "INSERT INTO stocks (code, name_ko, market) VALUES ('005930', '', 'KOSPI')",
  );
  await databaseClient.end();

  await expect(restartDevServer(writeMarketFiles('000010'))).rejects.toThrow(
    'exited with code 1: The database holds market data that the dev server did not store',
  );
});

test('names the address without the password when PostgreSQL is down', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const address = `127.0.0.1:${listener.address().port}/pyojeong`;

  serverProcess = spawnServer('dev/server.ts', {
    DATABASE_URL: `postgres://user:secret@${address}`,
  });
  const exitCode = await serverProcess.exitCode;
  listener.close();

  expect(exitCode).toBe(1);
  expect(serverProcess.getOutput().trim().split('\n')).toEqual([
    expect.stringContaining(`Cannot use PostgreSQL at ${address}`),
  ]);
  expect(serverProcess.getOutput()).not.toContain('secret');
});
