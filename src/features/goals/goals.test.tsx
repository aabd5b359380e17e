import { screen, waitFor } from '@testing-library/react-native';

import { listGoals } from '@/database/goal-repository';
import { openTypeDetail } from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';
import { enterText, press, renderApp } from '@test/render-app';

// The fake clock's date is Thursday 2027-01-21.
const walk = buildRecordType({ name: 'Walk' });

function buildWalkData(goalOverrides, dates) {
  return {
    recordTypes: [walk],
    goals: [
      {
        typeId: walk.id,
        comparison: 'at-least',
        metric: 'count',
        target: 2,
        interval: 'week',
        ...goalOverrides,
      },
    ],
    entries: dates.map((date) => buildEntry(walk, date)),
  };
}

async function openNewType(name) {
  const context = await renderApp();
  await press(/^Create a type/);
  await enterText('Name', name);
  return context;
}

describe('type editor', () => {
  it('saves a limit on the sum of a number type', async () => {
    const context = await openNewType('Water');
    await press('Number', 'radio');
    await press(/^Goal/, 'switch');
    await press('At most', 'radio');
    await press('Sum', 'radio');
    await press('Per day', 'radio');
    await enterText('Target', '2.5');

    await press('Save');

    await waitFor(async () =>
      expect(await listGoals(context.database)).toMatchObject([
        { comparison: 'at-most', metric: 'total', target: 2.5, interval: 'day' },
      ]),
    );
  });

  it('refuses a fractional number of times', async () => {
    await openNewType(walk.name);
    await press(/^Goal/, 'switch');
    await enterText('Target', '2.5');

    await press('Save');

    expect(await screen.findByText('Enter a whole number from 1 to 1,000,000.')).toBeVisible();
  });
});

it('advances the progress on a chip when the type is logged', async () => {
  await renderApp(buildWalkData({}, ['2027-01-19']));
  await press(/^Thursday, January 21/);

  await press(/^Log Walk.*1 of 2/);

  expect(await screen.findByRole('button', { name: /^Log Walk.*2 of 2/ })).toBeOnTheScreen();
});

describe('type detail', () => {
  it('counts the met intervals among the last 12', async () => {
    await openTypeDetail(buildWalkData({}, ['2026-01-01', '2027-01-05', '2027-01-12', '2027-01-13']));

    expect(await screen.findByText('Met in 1 of the last 12 weeks')).toBeVisible();
  });

  it('says when a limit is exceeded', async () => {
    await openTypeDetail(buildWalkData({ comparison: 'at-most', target: 1 }, ['2027-01-19', '2027-01-20']));

    expect(await screen.findByText('This week · Over the limit')).toBeVisible();
  });
});
