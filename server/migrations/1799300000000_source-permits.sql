-- Up Migration

-- The latest time for which any process has reserved a request to each provider. The table is
-- unlogged, since a row is written for every request and matters for seconds only.
CREATE UNLOGGED TABLE source_permits (
  provider text PRIMARY KEY,
  reserved_for timestamptz NOT NULL
);

-- Down Migration

DROP TABLE source_permits;
