#!/usr/bin/env node
// tsx runs the TypeScript sources as they are, so there is no build step.
import('tsx').then(() => require('../tools/cli.ts'));
