import * as fc from 'fast-check';

import { MIN_TARGET_SIZE } from '@/ui/tokens';
import { buildEntry, buildRecordType } from '@test/builders';
import { createHomeScreen } from '@test/create-home-screen';
import { getNodeByLabel, getWidgetText, listNodes } from '@test/widget-queries';

import { CHIP_GAP, layoutTodayWidget } from './today-widget-layout';

const TODAY = '2027-01-21';
const SIZE = { width: 344, height: 204 };
const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });

async function drawTodayWidget(data, size = SIZE) {
  const { addWidget } = await createHomeScreen(data);
  return (await addWidget('TodayWidget', size)).getTree();
}

function listChipLabels(tree) {
  return listNodes(tree)
    .filter(({ props }) => props.clickAction === 'LOG_ENTRY')
    .map(({ props }) => props.accessibilityLabel);
}

function buildCountTypes(typeCount) {
  return Array.from({ length: typeCount }, (_, index) => buildRecordType({ name: `Type ${index + 1}` }));
}

it('shows the weekday and the date', async () => {
  expect(getWidgetText(await drawTodayWidget({}))).toMatch(/^Thursday Jan 21/);
});

it('shows each number entry with its value and unit', async () => {
  const entries = [
    buildEntry(weight, TODAY, { value: 65, time: '07:00' }),
    buildEntry(weight, TODAY, { value: 0, time: '21:00' }),
  ];

  const tree = await drawTodayWidget({ recordTypes: [weight], entries });

  expect(getWidgetText(tree)).toContain('Weight 65 kg Weight 0 kg');
});

it('shows the entries of a count type as one row', async () => {
  const tree = await drawTodayWidget({
    recordTypes: [walk],
    entries: [buildEntry(walk, TODAY), buildEntry(walk, TODAY)],
  });

  expect(getWidgetText(getNodeByLabel(tree, 'Walk ×2'))).toBe('Walk ×2');
});

it('shows a period that covers today', async () => {
  const cold = buildRecordType({ name: 'Cold', emoji: '🤧' });

  const tree = await drawTodayWidget({
    recordTypes: [cold],
    entries: [buildEntry(cold, '2027-01-19', { endDate: '2027-01-23' })],
  });

  expect(getWidgetText(tree)).toContain('🤧 Cold');
});

it('says that nothing is logged when only other days have entries', async () => {
  const tree = await drawTodayWidget({ recordTypes: [walk], entries: [buildEntry(walk, '2027-01-20')] });

  expect(getWidgetText(tree)).toContain('Nothing logged today');
});

it('asks for a type when there is none', async () => {
  expect(getWidgetText(await drawTodayWidget({}))).toContain('Create a type to start logging');
});

it('counts the rows that do not fit', async () => {
  const recordTypes = buildCountTypes(5);
  const entries = recordTypes.map((recordType) => buildEntry(recordType, TODAY));

  const tree = await drawTodayWidget({ recordTypes, entries }, { width: 140, height: 110 });

  expect(getWidgetText(tree)).toBe('Thu Jan 21 +3 Type 1 Type 2');
});

it('has chips for the count types that are not archived', async () => {
  const archivedType = buildRecordType({ name: 'Run', archivedAt: '2026-01-01T00:00:00.000Z' });

  const tree = await drawTodayWidget({ recordTypes: [walk, weight, archivedType] });

  expect(listChipLabels(tree)).toEqual(['Log Walk']);
});

it('has chips for the first types only when not all fit', async () => {
  const tree = await drawTodayWidget({ recordTypes: buildCountTypes(40) });

  expect(listChipLabels(tree)).toEqual(['Log Type 1', 'Log Type 2', 'Log Type 3']);
});

it('links to today', async () => {
  expect((await drawTodayWidget({})).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'patterncalendar://day/2027-01-21' },
  });
});

it('fits its rows and chips at every allowed size and font scale', () => {
  const sizes = fc.record({
    width: fc.integer({ min: 140, max: 900 }),
    height: fc.integer({ min: 110, max: 900 }),
    fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
  });

  fc.assert(
    fc.property(sizes, fc.record({ itemCount: fc.nat(40), chipCount: fc.nat(40) }), (size, counts) => {
      const layout = layoutTodayWidget(size, counts);
      const usedHeight =
        layout.titleHeight +
        layout.rowCount * layout.rowHeight +
        layout.chipRowCount * (MIN_TARGET_SIZE + CHIP_GAP);
      const usedWidth = layout.chipsPerRow * (layout.chipWidth + CHIP_GAP) - CHIP_GAP;

      expect(Math.round(usedHeight + 2 * layout.padding)).toBeLessThanOrEqual(size.height);
      expect(Math.round(usedWidth + 2 * layout.padding)).toBeLessThanOrEqual(size.width);
    }),
  );
});
