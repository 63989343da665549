// An area is stored as failed until all its files are, so a killed download needs no repair.
// `regions` is the part of the host's index that a ready area holds, as JSON.
export default `
CREATE TABLE areas (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  bbox TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'failed' CHECK (status IN ('ready', 'failed')),
  problem TEXT,
  downloaded_at TEXT,
  regions TEXT NOT NULL DEFAULT '[]'
);
`;
