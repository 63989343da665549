export default `
CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('distance', 'minutes', 'walks')),
  target REAL NOT NULL CHECK (target > 0),
  active INTEGER NOT NULL,
  created_at TEXT NOT NULL
);
CREATE UNIQUE INDEX one_active_goal ON goals (type) WHERE active;

-- "Missed" is not stored: it follows from the clock.
CREATE TABLE scheduled_walks (
  id TEXT PRIMARY KEY,
  route_id TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
  at TEXT NOT NULL,
  reminder_lead_min INTEGER CHECK (reminder_lead_min IN (0, 15, 30, 60)),
  notification_id TEXT,
  status TEXT NOT NULL CHECK (status IN ('upcoming', 'done'))
);
CREATE INDEX scheduled_walks_by_route ON scheduled_walks (route_id);
CREATE INDEX scheduled_walks_by_time ON scheduled_walks (at);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  unlimited INTEGER NOT NULL,
  expires_at TEXT,
  last_checked_at TEXT NOT NULL
);
`;
