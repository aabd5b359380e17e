import { markTrackedDays } from './pauses';

/** "x" is a day with an entry. The result shows an untracked day as "_". */
function markDays(days, minPauseDays) {
  const isTracked = markTrackedDays(
    [...days].map((day) => day === 'x'),
    minPauseDays,
  );
  return [...days].map((day, index) => (isTracked[index] ? day : '_')).join('');
}

it('leaves out the days before the first entry', () => {
  expect(markDays('..x.x', 7)).toBe('__x.x');
});

it('leaves out a gap that is far longer than the others', () => {
  expect(markDays('x.x.x.x.x.........x.x.x', 7)).toBe('x.x.x.x.x_________x.x.x');
});

it('keeps the long gaps of a rare type', () => {
  expect(markDays('x.........x........x.........x', 7)).toBe('x.........x........x.........x');
});

it('leaves out the only gap of a type that was logged daily and then stopped', () => {
  expect(markDays('xxxxxxxxxxxx.........', 7)).toBe('xxxxxxxxxxxx_________');
});
