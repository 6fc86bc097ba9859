import fc from 'fast-check';

import {
  createRetrySession,
  createStudySession,
  getCurrentStep,
  getProgress,
  summarizeSession,
  type StudySession,
} from './studySession';

function buildSession(fields: Partial<StudySession>): StudySession {
  return {...createStudySession({unmasteredIds: ['a', 'b'], masteredIds: ['c']}), ...fields};
}

function buildGrade(isCorrect: boolean, correctCount: number) {
  return {attemptId: 'attempt', isCorrect, correctCount};
}

/** Moves past every step, and returns the question ids with "divider" among them. */
function listSteps(session: StudySession): string[] {
  const step = getCurrentStep(session);
  switch (step.kind) {
    case 'summary':
      return [];
    case 'divider':
      return ['divider', ...listSteps({...session, dividerChoice: 'continue'})];
    case 'question':
      return [
        step.questionId,
        ...listSteps({...session, finishedIds: [...session.finishedIds, step.questionId]}),
      ];
  }
}

test('a question mastered in the session does not move behind the divider', () => {
  const session = buildSession({grades: {a: buildGrade(true, 7)}, finishedIds: ['a']});
  expect(listSteps(session)).toEqual(['b', 'divider', 'c']);
});

test('the divider comes first when every question is mastered', () => {
  expect(listSteps(buildSession({unmasteredIds: []}))).toEqual(['divider', 'c']);
});

test('Finish at the divider leads to the summary', () => {
  const session = buildSession({finishedIds: ['a', 'b'], dividerChoice: 'finish'});
  expect(getCurrentStep(session)).toEqual({kind: 'summary'});
});

test('each undeleted question appears once, with a divider only before a mastered one', () => {
  const questions = fc.array(fc.record({isMastered: fc.boolean(), isDeleted: fc.boolean()}));
  fc.assert(
    fc.property(questions, flags => {
      const listIds = (predicate: (flag: (typeof flags)[number]) => boolean) =>
        flags.flatMap((flag, index) => (predicate(flag) ? [`q${index}`] : []));
      const session = buildSession({
        unmasteredIds: listIds(flag => !flag.isMastered),
        masteredIds: listIds(flag => flag.isMastered),
        deletedIds: listIds(flag => flag.isDeleted),
      });
      const masteredIds = listIds(flag => flag.isMastered && !flag.isDeleted);
      expect(listSteps(session)).toEqual([
        ...listIds(flag => !flag.isMastered && !flag.isDeleted),
        ...(masteredIds.length > 0 ? ['divider', ...masteredIds] : []),
      ]);
    }),
    {seed: 1},
  );
});

test('progress leaves out deleted questions', () => {
  expect(getProgress(buildSession({finishedIds: ['a'], deletedIds: ['b']}))).toEqual({
    finishedCount: 1,
    totalCount: 2,
  });
});

test('only a seventh correct answer counts as newly mastered', () => {
  const grades = {a: buildGrade(true, 7), b: buildGrade(true, 6), c: buildGrade(false, 7)};
  expect(summarizeSession(buildSession({grades}))).toEqual({
    correctCount: 2,
    missedIds: ['c'],
    newlyMasteredCount: 1,
  });
});

test('a retry presents the missed questions without a divider', () => {
  const grades = {a: buildGrade(false, 0), b: buildGrade(true, 1), c: buildGrade(false, 7)};
  expect(listSteps(createRetrySession(buildSession({grades})))).toEqual(['a', 'c']);
});

test('a deletion that is undone during a retry adds the question to it', () => {
  const retry = createRetrySession(
    buildSession({grades: {a: buildGrade(false, 0)}, deletedIds: ['b']}),
  );
  expect(listSteps({...retry, deletedIds: []})).toEqual(['a', 'b']);
});
