import { createGoalDraft, parseGoalDraft } from './goal-draft';

function buildDraft(overrides) {
  return { ...createGoalDraft(null, '.'), isEnabled: true, ...overrides };
}

it('gives no goal while the draft is disabled, whatever its text', () => {
  const draft = buildDraft({ isEnabled: false, targetText: 'abc' });

  expect(parseGoalDraft(draft, 'count', '.')).toEqual({ ok: true, goal: null });
});

it('reads back a stored goal with a decimal comma', () => {
  const goal = { comparison: 'at-most', metric: 'total', target: 1.125, interval: 'day' };

  const draft = createGoalDraft({ ...goal, typeId: 'water' }, ',');

  expect(parseGoalDraft(draft, 'number', ',')).toEqual({ ok: true, goal });
});

it('counts entries when the type is a count type', () => {
  expect(parseGoalDraft(buildDraft({ metric: 'total' }), 'count', '.')).toMatchObject({
    goal: { metric: 'count' },
  });
});

it('accepts at most zero times', () => {
  const draft = buildDraft({ comparison: 'at-most', targetText: '0' });

  expect(parseGoalDraft(draft, 'count', '.')).toMatchObject({ goal: { target: 0 } });
});

it.each([
  ['', 'empty'],
  ['2.5', 'not-a-count'],
  ['-1', 'not-a-count'],
  ['0', 'zero-minimum'],
  ['1000001', 'out-of-range'],
])('refuses at least "%s" times as %s', (targetText, reason) => {
  expect(parseGoalDraft(buildDraft({ targetText }), 'count', '.')).toEqual({ ok: false, reason });
});

it("measures a number type's new goal in its unit", () => {
  const draft = { ...createGoalDraft(null, '.'), isEnabled: true };

  expect(parseGoalDraft(draft, 'number', '.')).toMatchObject({ goal: { metric: 'total' } });
});
