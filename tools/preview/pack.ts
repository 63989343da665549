import { cpSync, rmSync } from 'node:fs';
import { buildSite, PACKED_SITE, ROOT } from './build';

// npm's `prepare` step, the only one that runs both for a tarball and for an install from git.
// It also runs after an install in a checkout, which builds its preview on demand.
const isOwnInstall =
  /^(ci|install)$/.test(process.env.npm_command ?? '') && process.env.INIT_CWD === ROOT;
if (!isOwnInstall) {
  rmSync(PACKED_SITE, { recursive: true, force: true });
  cpSync(buildSite(), PACKED_SITE, { recursive: true });
}
