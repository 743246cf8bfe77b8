import request from 'supertest';
import {
  batchResponseSchema,
  formatBatchItems,
  stockListSchema,
  type SeriesCursor,
} from '@/src/api/wire';
import { waitUntil } from './waitUntil';

/** Calls the API on a loopback port and validates its bodies as the app does. */
export class TestClient {
  constructor(private readonly port: number) {}

  get(path: string) {
    return request(`http://127.0.0.1:${this.port}`).get(path);
  }

  async getBody(path: string) {
    return (await this.get(path).expect(200)).body;
  }

  async getStocks(market: string) {
    return stockListSchema.parse(await this.getBody(`/stocks?market=${market}`));
  }

  async getBatch(stocks: string) {
    return batchResponseSchema.parse(await this.getBody(`/candles/batch?stocks=${stocks}`));
  }

  /** Returns the stock's ready outcome, asking again while it is pending. */
  async getSeries(code: string, cursor: SeriesCursor | null = null) {
    for (;;) {
      const [outcome] = await this.getBatch(formatBatchItems([{ code, cursor }]));
      if (outcome.status === 'ready') return outcome;
      if (outcome.status === 'failed') throw new Error(outcome.error);
    }
  }

  async getStock(code: string) {
    return (await this.getSeries(code)).stock;
  }

  async getDailyColumns(code: string) {
    return (await this.getSeries(code)).candles.D;
  }

  waitUntilIngested() {
    return waitUntil(async () => (await this.get('/health')).body.outdatedSeriesCount === 0);
  }
}
