import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the real one moves the clock.
const { env } = runInThisContext('process');

/** Runs the tests of the enclosing block with the phone set to this time zone. */
export function inTimeZone(zone) {
  const before = env.TZ;
  beforeAll(() => {
    env.TZ = zone;
  });
  afterAll(() => {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  });
}
