import { msg } from '@lingui/core/macro';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getLocalization } from '@/app/runtime';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { listStoredEntries, openNewEntry } from '@test/entry-editor-steps';
import { FakeClock } from '@test/fakes/fake-clock';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';
import { enterText, press, renderApp } from '@test/render-app';

const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });

/** Opens an entry of 4.5 kg on Tuesday 2018-08-14, which is also today. */
async function openWeightEntry(preferences) {
  const platform = createTestPlatform({
    clock: new FakeClock('2018-08-14T18:30'),
    locale: new FakeDeviceLocale(preferences),
  });
  const entries = [buildEntry(weight, '2018-08-14', { value: 4.5 })];
  const context = await renderApp({ recordTypes: [weight], entries }, platform);
  const { i18n, format } = await getLocalization(platform);
  await press(new RegExp(`^${format.date('2018-08-14', 'full')}`));
  await press(/^Weight,/);
  await screen.findByRole('button', { name: i18n._(msg`Save`) });
  return { context, i18n, format };
}

it.each(['4,6', '4.6'])('stores 4.6 when 4,5 is edited to %s in German', async (text) => {
  const { context, i18n } = await openWeightEntry({ languageTags: ['de-DE'], decimalSeparator: ',' });

  await userEvent.paste(screen.getByDisplayValue('4,5'), text);
  await press(i18n._(msg`Save`));

  await waitFor(async () => expect(await listStoredEntries(context)).toMatchObject([{ value: 4.6 }]));
});

it.each([
  ['fa-IR', '۶۵٫۴'],
  ['ar-EG', '٦٥٫٤'],
])('stores ASCII digits with the phone in %s', async (languageTag, text) => {
  const { context, i18n, format } = await openWeightEntry({ languageTags: [languageTag] });

  await enterText(i18n._(msg`Value`), text);
  await press(new RegExp(`^${i18n._(msg`Starts`)}`));
  await press(format.date('2018-08-13', 'full'));
  await press(new RegExp(i18n._(msg`No time`)));
  await press(i18n._(msg`Done`));
  await press(i18n._(msg`Save`));

  await waitFor(async () =>
    expect(await listStoredEntries(context)).toMatchObject([
      { value: 65.4, startDate: '2018-08-13', time: '18:30' },
    ]),
  );
});

it.each([
  ['th-TH', /อังคาร.*14 สิงหาคม.*2018/],
  ['fa-IR', 'Tuesday, August 14, 2018'],
])('selects a Tuesday in August 2018 in the date picker with the phone in %s', async (languageTag, name) => {
  const { i18n } = await openWeightEntry({ languageTags: [languageTag] });

  await press(new RegExp(`^${i18n._(msg`Starts`)}`));

  expect(await screen.findByRole('button', { name, selected: true })).toBeOnTheScreen();
});

it('starts the week of the date picker on Monday when Settings says so in en-US', async () => {
  await renderApp({ recordTypes: [weight], settings: { weekStart: 1 } });
  await openNewEntry();

  await press(/^Starts/);

  const monday = await screen.findByRole('button', { name: 'Monday, January 4, 2027' });
  expect(monday.parent.children.indexOf(monday)).toBe(0);
});
