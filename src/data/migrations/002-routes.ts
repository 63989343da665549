export default `
CREATE TABLE routes (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  favorite INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('planned', 'history')),
  source_walk_id TEXT,
  length_m REAL NOT NULL,
  est_duration_s REAL NOT NULL,
  gain_m REAL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  sketch TEXT NOT NULL,
  stops TEXT NOT NULL,
  skips TEXT NOT NULL,
  geometry TEXT NOT NULL,
  elevation_profile TEXT NOT NULL,
  original TEXT NOT NULL
);
CREATE INDEX routes_by_source_walk ON routes (source_walk_id);
-- A route fills pages of its own. This holds all that a list shows, so a list reads none of them.
CREATE INDEX routes_as_listed
  ON routes (created_at, id, name, favorite, length_m, est_duration_s, gain_m, sketch);

CREATE TABLE places (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL
);
`;
