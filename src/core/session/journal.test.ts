import fc from 'fast-check';

import { START_T } from '../../../testing/courses';
import { standing, traceOf, walking, WAYS } from '../../../testing/traces';
import { readout, summarize } from '../recording/readout';
import { advance, beginRecording } from '../recording/recording';
import { stretchesOf } from '../track/stretches';
import { beginJournal, marksAfter, NO_MARKS, reopenJournal, stepJournal } from './journal';
import { extendTrack } from './liveTrack';
import { measuredFromTrack, measuredOf } from './measured';
import { settingsEvents } from './settingsEvents';

const context = { heightAt: () => null, guide: null };
const first = beginRecording({ startT: START_T, autoPause: true, units: 'km' });
const { fixes } = traceOf({
  spells: [walking(120), standing(40), walking(120)],
  way: WAYS.streets,
});
const events = fixes.map((fix) => ({ type: 'fix', fix }));
events.splice(200, 0, { type: 'pause', t: fixes[199].t + 500 });
events.splice(220, 0, { type: 'resume', t: fixes[218].t + 500 });

const whole = advance(first, events, context);
const summary = summarize(whole.state, context);
const wholeTrack = [...whole.effects.points, ...summary.tail];

test('whichever writes are refused, reopening after the next one gives the whole walk', () => {
  const refusals = fc.array(fc.boolean(), { minLength: events.length, maxLength: events.length });
  fc.assert(
    fc.property(refusals, (refused) => {
      let { journal, checkpoint } = beginJournal(first);
      let [entries, points] = [[], []];
      events.forEach((event, i) => {
        const { write, ifWritten, ifRefused } = stepJournal(journal, [event], context);
        const isRefused = refused[i] && i < events.length - 1;
        journal = isRefused ? ifRefused : ifWritten;
        if (isRefused) return;
        if ('entry' in write) entries.push(JSON.parse(write.entry));
        else [checkpoint, entries, points] = [write.checkpoint, [], points.concat(write.points)];
      });
      const reopened = reopenJournal(checkpoint, entries, context);
      expect(checkpoint.pointCount).toBe(points.length);
      expect([...points, ...reopened.newPoints]).toEqual(whole.effects.points);
      expect(summarize(reopened.state, context)).toEqual(summary);
    }),
    { seed: 4, numRuns: 10 },
  );
});

test('the journal stays short, and the live track is always the settled points and the tail', () => {
  let { journal } = beginJournal(first);
  const track = { stretches: [], tailCount: 0 };
  const settled = [];
  for (const event of events) {
    const { ifWritten, effects } = stepJournal(journal, [event], context);
    journal = ifWritten;
    settled.push(...effects.points);
    const { tail } = readout(journal.state, event.t ?? event.fix.t, context);
    extendTrack(track, effects.points, tail);
    expect(journal.eventCount).toBeLessThan(40);
    expect(track.stretches.flat()).toHaveLength(settled.length + tail.length);
  }
  expect(track.stretches).toHaveLength(2);
  expect(track.stretches).toEqual(stretchesOf(wholeTrack));
});

test('a fix at 0,0 does not move the place where terrain is sought', () => {
  const nowhere = { type: 'fix', fix: { ...fixes[1], lat: 0, lon: 0 } };
  const marks = marksAfter(NO_MARKS, [events[0], nowhere, { type: 'steps', t: 1, total: 7 }]);
  expect(marks).toEqual({ near: { lat: fixes[0].lat, lon: fixes[0].lon }, stepTotal: 7 });
});

test('a walk’s points alone give the figures that the recorder does', () => {
  const { distanceM, movingTimeS, gainM, splits } = measuredOf(summary, wholeTrack);
  const figures = { distanceM, movingTimeS, gainM, splits };
  expect(measuredFromTrack(START_T, wholeTrack)).toMatchObject(figures);
  expect(measuredFromTrack(START_T, [])).toMatchObject({ distanceM: 0, elapsedS: 0, splits: [] });
});

test('only settings that differ become events', () => {
  expect(settingsEvents(first, { autoPause: true, units: 'km' }, 5)).toEqual([]);
  expect(settingsEvents(first, { autoPause: false, units: 'mi' }, 5)).toEqual([
    { type: 'autoPause', t: 5, on: false },
    { type: 'units', units: 'mi' },
  ]);
});
