import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { exportCsv } from './export-csv';

const walk = buildRecordType({ name: 'Walk' });
const yoga = buildRecordType({ name: 'Yoga' });
const nap = buildRecordType({ name: 'Nap' });
const data = {
  recordTypes: [walk, yoga, nap],
  entries: [buildEntry(walk, '2026-01-05'), buildEntry(yoga, '2026-01-04'), buildEntry(nap, '2026-01-03')],
};

it("shares a file that is named for today's date", async () => {
  const context = await createTestContext(data);

  await exportCsv(context, [walk.id]);

  expect(context.platform.shareSheet.getLastSharedFile()).toMatchObject({
    name: 'pattern-calendar-2027-01-21.csv',
    mimeType: 'text/csv',
  });
});

it('exports the chosen types, oldest entry first, in place of an earlier export', async () => {
  const context = await createTestContext(data);
  await exportCsv(context, [walk.id, yoga.id, nap.id]);

  await exportCsv(context, [walk.id, yoga.id]);

  expect(Buffer.from(context.platform.shareSheet.getLastSharedFile().bytes).toString().split('\r\n')).toEqual(
    [
      '\ufefftype,kind,start_date,end_date,time,value,unit,memo',
      'Yoga,count,2026-01-04,2026-01-04,,,,',
      'Walk,count,2026-01-05,2026-01-05,,,,',
      '',
    ],
  );
});
