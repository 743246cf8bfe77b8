import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setUpTestServer, silentLogger } from '@/test/server/setUpTestServer';
import { createTestDatabase, migrateTestDatabase } from '@/test/server/testDatabase';
import { FRIDAY, getSeoulInstant, MONDAY, TUESDAY } from '@/test/server/testMarket';
import { createCooldownStore } from '../../repositories/cooldowns';
import { createPool } from '../pool';

const FIXTURE_PATH = path.join(__dirname, '../../../test/server/fixtures/version1.sql');

const server = setUpTestServer();

describe('a database of version 1, after all migrations', () => {
  let database;
  let pool;
  let client;

  beforeAll(async () => {
    database = await createTestDatabase(1);
    pool = createPool(database.url, silentLogger);
    await pool.query(readFileSync(FIXTURE_PATH, 'utf8'));
    await migrateTestDatabase(database.url);
  });
  beforeEach(async () => {
    server.clock.setTime(getSeoulInstant(MONDAY, '14:06'));
    client = await server.startApp({ ...server.context, pool });
  });
  afterAll(async () => {
    await pool.end();
    await database.drop();
  });

  test('serves its stocks', async () => {
    expect(await client.getStocks('KOSPI')).toEqual([
      {
        code: '0126Z0',
        nameKo: '가람전자',
        nameEn: 'Garam Electronics',
        market: 'KOSPI',
        sector: '기계',
        marketCap: 1.7e15,
        listed: true,
        halted: false,
        quote: { close: 420, changePct: 5, date: MONDAY, time: '14:05', session: 'REGULAR' },
      },
    ]);
    expect(await client.getStock('005390')).toMatchObject({ nameKo: '나래통상', listed: false });
  });

  test('serves its candles, confirmed gap and quote without fetching', async () => {
    expect(await client.getDailyColumns('0126Z0')).toEqual({
      date: ['2026-11-04', FRIDAY, MONDAY],
      open: [990, 450, 410],
      high: [1010, 460, 430],
      low: [980, 390, 405],
      close: [1000, 400, 420],
      volume: [100, 300, 4.9e9],
    });
    expect(server.upstream.requests).toEqual([]);
  });

  test('keeps its scores, task times and cooldowns', async () => {
    expect((await client.getBody('/sectors')).sectors).toMatchObject([{ averageScore: -0.75 }]);
    expect((await client.getBody('/health')).quoteAgeSeconds).toBe(60);
    expect(await createCooldownStore(pool).getCooldownEnd('KRX')).toEqual(
      getSeoulInstant(TUESDAY, '09:05'),
    );
  });
});
