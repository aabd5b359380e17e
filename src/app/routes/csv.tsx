import { RootStack } from '@/app/root-stack';
import { ExportCsvScreen } from '@/features/csv-export/export-csv-screen';
import { ImportEntriesScreen } from '@/features/entry-import/import-entries-screen';

export const csvRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="ImportEntries" component={ImportEntriesScreen} />
    <RootStack.Screen name="ExportCsv" component={ExportCsvScreen} />
  </RootStack.Group>
);
