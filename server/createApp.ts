import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { pino, type Logger } from 'pino';
import { MINUTE_MS } from '@/src/domain';
import { createBatchHandler } from './routes/batch';
import { createCandlesHandler } from './routes/candles';
import { createErrorHandler, HttpError } from './routes/errors';
import { createHealthHandler } from './routes/health';
import { createSearchHandler } from './routes/search';
import { createSectorsHandler } from './routes/sectors';
import { createSeriesResolver } from './routes/seriesResolver';
import { createStocksHandler } from './routes/stocks';
import type { ServerContext } from './ServerContext';
import { DEFAULT_LIMITS, type RequestLimits } from './settings';

/** A shared cache may reuse a response briefly; a device revalidates it on every refresh. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=30';

interface AppOptions extends Omit<ServerContext, 'logger'> {
  logger?: Logger;
  limits?: RequestLimits;
}

function createRateLimitMiddleware(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    handler: (_request, _response, next) =>
      next(new HttpError(429, `More than ${requestsPerMinute} requests in a minute`)),
  });
}

export function createApp(options: AppOptions): Express {
  const { limits = DEFAULT_LIMITS, logger = pino(), ...dependencies } = options;
  const context: ServerContext = { ...dependencies, logger };
  const resolveSeries = createSeriesResolver(context);

  const app = express();
  app.set('trust proxy', limits.trustedProxyCount);
  app.use(helmet(), createRateLimitMiddleware(limits.requestsPerMinute), compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', CACHE_CONTROL);
    next();
  });

  app.get('/stocks', createStocksHandler(context));
  app.get('/search', createSearchHandler(context));
  app.get('/candles', createCandlesHandler(context, resolveSeries));
  app.get('/candles/batch', createBatchHandler(context, resolveSeries));
  app.get('/sectors', createSectorsHandler(context));
  app.get('/health', createHealthHandler(context));

  app.use((_request, _response, next) => next(new HttpError(404, 'Unknown method or path')));
  app.use(createErrorHandler(logger));
  return app;
}
