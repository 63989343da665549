// The entry file imports this, so that the task is defined also when no screen is ever mounted.
import { receiveFixes } from '@lib/locationFeed';

import { report } from './recordingSession';
import { sampleSteps } from './recordingSteps';

receiveFixes((fixes) => {
  const stored = report(fixes.map((fix) => ({ type: 'fix', fix })));
  sampleSteps();
  return stored;
});
