import type { Status } from '@core/recording/readout';
import { clockText } from '@core/units';
import type { LiveWalk } from '@state/recordingView';

/** Each state has its own words, icon and color, so that no two are mistaken at a glance. */
export const STATUS_LOOKS = {
  searching: { title: 'Finding GPS', icon: 'crosshairs-question', ground: 'well', ink: 'ink' },
  walking: { title: 'Recording', icon: 'record-circle', ground: 'greenWash', ink: 'onGreenWash' },
  autoPaused: {
    title: 'Auto-paused',
    icon: 'motion-pause-outline',
    ground: 'amberWash',
    ink: 'onAmberWash',
  },
  paused: { title: 'Paused', icon: 'pause-circle', ground: 'amber', ink: 'onAmber' },
  noSignal: { title: 'No GPS signal', icon: 'crosshairs-off', ground: 'redWash', ink: 'onRedWash' },
  finished: { title: 'Finished', icon: 'flag-checkered', ground: 'well', ink: 'ink' },
} as const satisfies Record<Status, unknown>;

const GPS_WORDS = { good: 'GPS good', fair: 'GPS fair', poor: 'GPS weak', none: 'No GPS' };

/** The one thing most worth knowing beside the state. */
export function statusNote({ status, gps, fixAgeS }: LiveWalk): string {
  if (status === 'autoPaused') return 'Walk to resume';
  if (gps !== 'none') return GPS_WORDS[gps];
  return fixAgeS === null ? 'No fix yet' : `${clockText(fixAgeS)} ago`;
}
