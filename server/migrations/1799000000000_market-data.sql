-- Up Migration

CREATE TABLE stocks (
  code text COLLATE "C" PRIMARY KEY,
  name_ko text NOT NULL,
  name_en text,
  market text NOT NULL CHECK (market IN ('KOSPI', 'KOSDAQ', 'ETF')),
  sector text,
  market_cap bigint,
  listed boolean NOT NULL DEFAULT true,
  halted boolean NOT NULL DEFAULT false,
  -- The trading day since which the stock has been missing from the source's directory.
  absent_since date,
  -- The quote of the day of the stock's last trade.
  quote_date date,
  quote_time text,
  quote_session text CHECK (quote_session IN ('REGULAR', 'AFTER_MARKET', 'FINAL')),
  quote_open double precision,
  quote_high double precision,
  quote_low double precision,
  quote_close double precision,
  quote_volume double precision,
  quote_change double precision,
  quote_change_pct double precision
);

CREATE TABLE series (
  code text COLLATE "C" PRIMARY KEY REFERENCES stocks,
  provider text NOT NULL CHECK (provider IN ('primary', 'fallback')),
  -- Changes whenever the candles change in any way other than by appended days.
  revision text NOT NULL,
  -- Both are null when the series has no candle.
  first_date date,
  last_date date,
  -- The latest finished trading day for which the series is known to be current.
  checked_through date
);

-- Finished days as the source gave them. A foreign key would cost a lookup for each of millions of
-- inserted rows; candles are written only in the transaction that writes their series.
CREATE TABLE candles (
  code text COLLATE "C" NOT NULL,
  date date NOT NULL,
  open double precision NOT NULL,
  high double precision NOT NULL,
  low double precision NOT NULL,
  close double precision NOT NULL,
  volume double precision NOT NULL,
  PRIMARY KEY (code, date)
);

-- One row for each series whose update is running (error is null) or has failed.
CREATE TABLE series_attempts (
  code text COLLATE "C" PRIMARY KEY REFERENCES stocks,
  attempted_at timestamptz NOT NULL,
  error text,
  -- The Seoul date of the first of the consecutive failures.
  failing_since date
);

-- The exchange's percent change of each day, which tells a real gap from a missed adjustment.
CREATE TABLE exchange_changes (
  code text COLLATE "C" NOT NULL REFERENCES stocks,
  date date NOT NULL,
  change_pct double precision NOT NULL,
  PRIMARY KEY (code, date)
);

CREATE TABLE scores (
  code text COLLATE "C" PRIMARY KEY REFERENCES stocks,
  combined double precision,
  as_of date,
  -- The version of the stored data from which the score was computed.
  data_version text NOT NULL,
  computed_at timestamptz NOT NULL
);

CREATE TABLE trading_days (
  date date PRIMARY KEY
);

CREATE TABLE task_runs (
  name text PRIMARY KEY,
  attempted_at timestamptz NOT NULL,
  succeeded_at timestamptz,
  -- Null when the last attempt succeeded.
  error text
);

CREATE TABLE source_cooldowns (
  source text PRIMARY KEY,
  ends_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE source_cooldowns, task_runs, trading_days, scores, exchange_changes, series_attempts,
  candles, series, stocks;
