/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import {setTimeZone, TIME_ZONES} from '../../test/support/setTimeZone';
import {
  advanceCompletion,
  computeReminderSchedule,
  type Completion,
  type MasteryCounts,
} from './reminders';

const HOUR_MS = 3_600_000;
const NEVER_COMPLETED: Completion = {completionCount: 0, isComplete: false, completedDay: null};
const ALL_MASTERED: MasteryCounts = {questionCount: 12, unmasteredCount: 0};

function scheduleDaily(now: number, unmasteredCount = 12) {
  return computeReminderSchedule({
    isAllowed: true,
    completion: NEVER_COMPLETED,
    counts: {questionCount: 12, unmasteredCount},
    now,
  });
}

function scheduleRepeat(completionCount: number, completedDay: string, now: string) {
  return computeReminderSchedule({
    isAllowed: true,
    completion: {completionCount, isComplete: true, completedDay},
    counts: ALL_MASTERED,
    now: Date.parse(now),
  });
}

describe('the daily reminder', () => {
  test('is today at 16:29', () => {
    expect(scheduleDaily(Date.parse('2026-01-14T16:29'))).toMatchObject({
      at: Date.parse('2026-01-14T16:30'),
      repeatsDaily: true,
    });
  });

  test('is tomorrow at 16:30:00', () => {
    expect(scheduleDaily(Date.parse('2026-01-14T16:30'))?.at).toBe(Date.parse('2026-01-15T16:30'));
  });

  test.each([
    [1, '1 question still needs review'],
    [12, '12 questions still need review'],
  ])('with %i unmastered reads "%s"', (unmasteredCount, expectedBody) => {
    expect(scheduleDaily(0, unmasteredCount)?.body).toBe(expectedBody);
  });

  test.each(TIME_ZONES)('is always the next 16:30 in %s', timeZone => {
    setTimeZone(timeZone);
    const clockFormat = new Intl.DateTimeFormat('en-GB', {timeZone, timeStyle: 'medium'});
    fc.assert(
      fc.property(fc.nat(2 * 365 * 48), halfHourCount => {
        const now = Date.UTC(2026, 0, 1) + (halfHourCount * HOUR_MS) / 2;
        const at = scheduleDaily(now)?.at ?? NaN;
        expect(clockFormat.format(at)).toBe('16:30:00');
        expect(at).toBeGreaterThan(now);
        expect(at - now).toBeLessThanOrEqual(25 * HOUR_MS);
      }),
      {seed: 1, numRuns: 300},
    );
  });

  test('stays at 16:30 across the night that the clocks go forward', () => {
    setTimeZone('America/New_York');
    expect(scheduleDaily(Date.parse('2026-03-07T22:00Z'))?.at).toBe(
      Date.parse('2026-03-08T20:30Z'),
    );
  });
});

describe('the repeat reminder', () => {
  test.each([
    [1, '2026-06-04T16:30'],
    [2, '2026-06-07T16:30'],
    [3, '2026-06-10T16:30'],
    [4, '2026-06-13T16:30'],
  ])('after completion %i on 1 June is once, at %s', (completionCount, expectedTime) => {
    expect(scheduleRepeat(completionCount, '2026-06-01', '2026-06-01T12:00')).toMatchObject({
      at: Date.parse(expectedTime),
      repeatsDaily: false,
    });
  });

  test('does not follow the fifth completion', () => {
    expect(scheduleRepeat(5, '2026-06-01', '2026-06-01T12:00')).toBeNull();
  });

  test('is not scheduled once its time has come', () => {
    expect(scheduleRepeat(2, '2026-06-01', '2026-06-07T16:30')).toBeNull();
  });

  test.each([
    ['America/New_York', '2026-03-09T20:30Z'],
    ['Asia/Seoul', '2026-03-09T07:30Z'],
  ])('counts calendar days from 6 March in %s', (timeZone, expectedTime) => {
    setTimeZone(timeZone);
    expect(scheduleRepeat(1, '2026-03-06', '2026-03-06T12:00')?.at).toBe(Date.parse(expectedTime));
  });
});

describe('advanceCompletion', () => {
  test('an empty library is not complete', () => {
    const counts = {questionCount: 0, unmasteredCount: 0};
    expect(advanceCompletion(NEVER_COMPLETED, counts, '2026-06-01')).toEqual(NEVER_COMPLETED);
  });

  test('counts the transitions into completion, up to 5', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), {minLength: 1, size: 'medium'}), masteredStates => {
        const {completionCount} = masteredStates.reduce(
          (completion, isMastered) =>
            advanceCompletion(
              completion,
              {questionCount: 1, unmasteredCount: isMastered ? 0 : 1},
              '2026-06-01',
            ),
          NEVER_COMPLETED,
        );
        const transitions = masteredStates.filter(
          (isMastered, index) => isMastered && !masteredStates[index - 1],
        );
        expect(completionCount).toBe(Math.min(transitions.length, 5));
      }),
      {seed: 1},
    );
  });
});
