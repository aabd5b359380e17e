import * as fc from 'fast-check';

import { createReportLocale } from '@/features/report/report-locale';
import { loadLocalization } from '@/i18n/localization';
import { getPhotoDirectory, getPhotoUri, getTemporaryDirectory } from '@/services/directories';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';

import { createReportFile } from './create-report-file';
import { html } from './html';

const headache = buildRecordType({ name: 'Headache' });
const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });
const range = { startDate: '2027-01-01', endDate: '2027-01-21' };

async function setUpReport({ recordTypes = [headache], entries = [], preferences = {} }) {
  const platform = createTestPlatform({ locale: new FakeDeviceLocale(preferences) });
  const context = await createTestContext({ recordTypes, entries }, platform);
  const locale = createReportLocale(await loadLocalization(platform.locale.getPreferences()));
  await platform.files.createDirectory(getPhotoDirectory(platform.files));
  const typeIds = recordTypes.map(({ id }) => id);
  const createFile = ({ includesPhotos = false, ...options } = {}) =>
    createReportFile(context, { typeIds, range, includesPhotos }, { locale, weekStart: 0, ...options });
  const createMarkup = async (options = {}) => platform.files.readText(await createFile(options));
  return { ...platform, createFile, createMarkup };
}

function extractText(markup) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

it('states the figures of a count type', async () => {
  const entries = ['2027-01-04', '2027-01-05', '2027-01-05', '2027-01-09'].map((date) =>
    buildEntry(headache, date),
  );
  const { createMarkup } = await setUpReport({ entries });

  expect(extractText(await createMarkup())).toContain(
    'Headache Entries 4 Days with entries 3 of 21 Longest streak 2 days Avg. interval 2.5 days',
  );
});

it('states the figures of a number type', async () => {
  const entries = [
    buildEntry(weight, '2027-01-04', { value: 66 }),
    buildEntry(weight, '2027-01-09', { value: 65 }),
    buildEntry(weight, '2027-01-08', { value: 65 }),
  ];
  const { createMarkup } = await setUpReport({ recordTypes: [weight], entries });

  expect(extractText(await createMarkup())).toContain(
    'Weight Entries 3 Latest 65 kg Average 65.3 kg Minimum 65 kg Maximum 66 kg Sum 196 kg',
  );
});

it.each([
  ['08:00', ['Entries per day', 'Day of week', 'Time of day']],
  [null, ['Entries per day', 'Day of week']],
])('charts five entries with the time %s as %j', async (time, expectedTitles) => {
  const entries = Array.from({ length: 5 }, () => buildEntry(headache, '2027-01-04', { time }));
  const { createMarkup } = await setUpReport({ entries });

  expect(
    Array.from(
      (await createMarkup()).matchAll(/<figcaption>(.+)<\/figcaption>\s*<svg/g),
      ([, title]) => title,
    ),
  ).toEqual(expectedTitles);
});

it('names a chosen type that has no entries', async () => {
  const { createMarkup } = await setUpReport({
    recordTypes: [headache, weight],
    entries: [buildEntry(weight, '2027-01-04')],
  });

  expect(extractText(await createMarkup())).toContain('No entries on these dates Headache');
});

it('lists a period with its dates and memo', async () => {
  const entries = [buildEntry(headache, '2027-01-04', { endDate: '2027-01-06', memo: 'With aura' })];
  const { createMarkup } = await setUpReport({ entries });

  expect(extractText(await createMarkup())).toContain(
    'Mon, Jan 4, 2027 Headache Jan 4 – Jan 6 · 3 days With aura',
  );
});

it('keeps markup in names, units and memos as text', async () => {
  const recordType = buildRecordType({ name: '<user>', kind: 'number', unit: '<user>', emoji: '<user>' });
  const entries = [
    buildEntry(recordType, '2027-01-04', { memo: '<user>', photoPath: 'a.jpg' }),
    buildEntry(recordType, '2027-01-05', { endDate: '2027-01-06' }),
  ];
  const { createMarkup } = await setUpReport({ recordTypes: [recordType], entries });

  const markup = await createMarkup({ includesPhotos: true });

  expect(markup).toContain('&#60;user&#62;');
  expect(markup).not.toContain('<user');
});

it('escapes any text reversibly', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const { markup } = html`${text}`;

      expect(markup).not.toMatch(/[<>"']/);
      expect(markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))).toBe(text);
    }),
  );
});

it('declares the language and direction of the app', async () => {
  const { createMarkup } = await setUpReport({ preferences: { languageTags: ['ar'], isRightToLeft: true } });

  expect(await createMarkup()).toContain('<html lang="ar" dir="rtl">');
});

it.each([
  ['US', 612],
  ['DE', 595],
])('prints on the paper size of region %s', async (regionCode, expectedWidth) => {
  const { createFile, printer } = await setUpReport({ preferences: { regionCode } });

  await createFile();

  expect(printer.jobs[0].pageLayout.width).toBe(expectedWidth);
});

describe('with a photo', () => {
  const entries = [buildEntry(headache, '2027-01-04', { photoPath: 'a.jpg' })];

  it('embeds it on request', async () => {
    const { createMarkup, files } = await setUpReport({ entries });
    await files.writeText(getPhotoUri(files, 'a.jpg'), 'JPEG');

    expect(await createMarkup({ includesPhotos: true })).toContain(
      `src="data:image/jpeg;base64,${btoa('JPEG')}"`,
    );
  });

  it('leaves it out otherwise', async () => {
    const { createMarkup, files } = await setUpReport({ entries });
    await files.writeText(getPhotoUri(files, 'a.jpg'), 'JPEG');

    expect(await createMarkup()).not.toContain('<img');
  });

  it('says when its file is missing', async () => {
    const { createMarkup } = await setUpReport({ entries });

    expect(await createMarkup({ includesPhotos: true })).toContain('Photo not found');
  });

  it('leaves no file outside the temporary directory', async () => {
    const { createFile, files } = await setUpReport({ entries });
    await files.writeText(getPhotoUri(files, 'a.jpg'), 'JPEG');

    const uri = await createFile({ includesPhotos: true });

    expect(uri.startsWith(getTemporaryDirectory(files))).toBe(true);
    expect((await files.listNames(files.cacheDirectory)).sort()).toEqual(['Print', 'temporary']);
    expect(await files.listNames(`${files.cacheDirectory}/Print`)).toEqual([]);
  });

  it('refuses a document that the printer would drop', async () => {
    const { createFile, files } = await setUpReport({ entries });
    await files.writeText(getPhotoUri(files, 'a.jpg'), 'x'.repeat(11_000_000));

    await expect(createFile({ includesPhotos: true })).rejects.toMatchObject({ limit: 'bytes' });
  });
});

it('prints nothing after an abort', async () => {
  const { createFile, printer } = await setUpReport({
    recordTypes: [headache, weight],
    entries: [buildEntry(headache, '2027-01-04'), buildEntry(weight, '2027-01-04')],
  });
  const controller = new AbortController();

  const file = createFile({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(file).rejects.toMatchObject({ name: 'AbortError' });
  expect(printer.jobs).toEqual([]);
});
