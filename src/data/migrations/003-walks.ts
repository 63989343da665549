export default `
CREATE TABLE walks (
  id TEXT PRIMARY KEY NOT NULL,
  route_id TEXT REFERENCES routes (id) ON DELETE SET NULL,
  repeats_walk_id TEXT,
  reversed INTEGER NOT NULL,
  course_name TEXT,
  started_at TEXT NOT NULL,
  ended_at TEXT NOT NULL,
  distance_m REAL NOT NULL,
  moving_time_s REAL NOT NULL,
  elapsed_s REAL NOT NULL,
  gain_m REAL NOT NULL,
  steps INTEGER,
  avg_cadence REAL,
  state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished', 'saved', 'discarded')),
  -- The walker has left this walk's summary, so a launch no longer leads back to it.
  set_aside INTEGER NOT NULL DEFAULT 0,
  sketch TEXT NOT NULL DEFAULT '',
  splits TEXT NOT NULL
);
CREATE INDEX walks_by_state ON walks (state, started_at);
CREATE INDEX walks_by_route ON walks (route_id);

CREATE TABLE walk_courses (
  walk_id TEXT PRIMARY KEY NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
  course TEXT NOT NULL
);

CREATE TABLE track_points (
  walk_id TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  ele REAL,
  accuracy_m REAL NOT NULL,
  speed_mps REAL,
  paused INTEGER NOT NULL,
  stretch INTEGER NOT NULL,
  distance_m REAL NOT NULL,
  moving_s REAL NOT NULL,
  gain_m REAL NOT NULL,
  PRIMARY KEY (walk_id, seq)
) WITHOUT ROWID;

-- The one walk that takes fixes: the recorder's state at its last checkpoint, and the events since.
CREATE TABLE recording (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  walk_id TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
  point_count INTEGER NOT NULL,
  marks TEXT NOT NULL,
  state TEXT NOT NULL
);

CREATE TABLE recording_events (
  seq INTEGER PRIMARY KEY,
  recording_id INTEGER NOT NULL DEFAULT 1 REFERENCES recording (id) ON DELETE CASCADE,
  events TEXT NOT NULL
);
`;
