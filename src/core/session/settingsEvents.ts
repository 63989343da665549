import type { Settings } from '../model';
import type { RecordingEvent } from '../recording/events';
import { isAutoPauseOn } from '../recording/ledger';
import type { Recording } from '../recording/recording';
import { latest } from '../recording/timeline';

/** The events, if any, that bring a recording into line with the settings. */
export function settingsEvents(
  state: Recording,
  { autoPause, units }: Pick<Settings, 'autoPause' | 'units'>,
  t: number,
): RecordingEvent[] {
  const events: RecordingEvent[] = [];
  if (autoPause !== isAutoPauseOn(latest(state.timeline).ledger))
    events.push({ type: 'autoPause', t, on: autoPause });
  if (units !== state.units) events.push({ type: 'units', units });
  return events;
}
