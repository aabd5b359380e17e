import * as fc from 'fast-check';

import { addDays } from '@/domain/dates/local-date';
import { createLocalTime } from '@/domain/dates/local-time';
import { createTypeNameKey } from '@/domain/record-types/record-type';
import { buildEntry, buildRecordType } from '@test/builders';

import { formatCsvExport } from './format-csv-export';
import { parseCsvImport } from './parse-csv-import';

function exportMemo(memo) {
  const walk = buildRecordType();
  return formatCsvExport([walk], [buildEntry(walk, '2026-01-03', { memo })]);
}

it('writes a byte order mark, the header and CRLF line endings', () => {
  const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });
  const entry = buildEntry(weight, '2026-01-03', { time: '07:30', value: -0.5, memo: 'Down, "at last"' });

  expect(formatCsvExport([weight], [entry])).toBe(
    '\ufefftype,kind,start_date,end_date,time,value,unit,memo\r\n' +
      'Weight,number,2026-01-03,2026-01-03,07:30,-0.5,kg,"Down, ""at last"""\r\n',
  );
});

it('escapes a formula in a type name and a unit', () => {
  const recordType = buildRecordType({ name: '=A1', kind: 'number', unit: '+/-' });

  expect(formatCsvExport([recordType], [buildEntry(recordType, '2026-01-03')])).toContain(
    `"'=A1",number,2026-01-03,2026-01-03,,1,"'+/-",`,
  );
});

describe.each(['=1+1', '+1', '- milk', '@home', '\t=1', '\r=1', '  =1', '＝1', "'=1", '=1\n+2'])(
  'the memo %j',
  (memo) => {
    it('is escaped with an apostrophe', () => {
      expect(exportMemo(memo)).toContain(`,"'${memo}"\r\n`);
    });

    it('imports back unchanged', () => {
      expect(parseCsvImport(exportMemo(memo)).entries).toMatchObject([{ memo }]);
    });
  },
);

it('imports any export back unchanged', () => {
  const character = fc.oneof(
    fc.constantFrom(...`,;"'=+-@ `),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const createLabel = (maxLength) =>
    fc.string({ unit: character, maxLength }).map((text) => text.trim().normalize('NFC'));
  const typeFields = fc.record({ name: createLabel(15).filter(Boolean), unit: fc.option(createLabel(5)) });
  const entryFields = fc.record({
    dayOffset: fc.nat(20_000),
    extraDays: fc.nat(365),
    time: fc.option(
      fc.tuple(fc.nat(23), fc.nat(59)).map(([hours, minutes]) => createLocalTime(hours, minutes)),
    ),
    thousandths: fc.oneof(fc.integer({ min: -1e9, max: 1e9 }), fc.integer({ min: 1000, max: 9999 })),
    memo: fc.string({ unit: fc.oneof(character, fc.constantFrom('\n', '\t')) }),
  });
  const history = fc.uniqueArray(
    fc.tuple(typeFields, fc.array(entryFields, { minLength: 1, maxLength: 4 })),
    {
      selector: ([{ name }]) => createTypeNameKey(name),
      maxLength: 4,
    },
  );

  fc.assert(
    fc.property(history, (groups) => {
      const recordTypes = groups.map(([{ name, unit }]) =>
        buildRecordType({ name, kind: unit === null ? 'count' : 'number', unit: unit || null }),
      );
      const expectedEntries = groups.flatMap(([, entries], index) =>
        entries.map(({ dayOffset, extraDays, time, thousandths, memo }) => {
          const { id, name, kind, unit } = recordTypes[index];
          const startDate = addDays('1990-01-01', dayOffset);
          const value = kind === 'number' ? thousandths / 1000 : null;
          return {
            typeId: id,
            type: { name, kind, unit },
            startDate,
            endDate: addDays(startDate, extraDays),
            time,
            value,
            memo,
          };
        }),
      );

      expect(parseCsvImport(formatCsvExport(recordTypes, expectedEntries))).toMatchObject({
        entries: expectedEntries.map(({ typeId, ...entry }) => entry),
        rejectedRows: [],
        shortenedRows: [],
        roundedValueCount: 0,
      });
    }),
    { numRuns: 300 },
  );
});
