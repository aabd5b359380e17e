import { File, Paths } from 'expo-file-system';

import { createBundledHolidaySource } from '@/platform/bundled-holiday-source';

// The expo-asset plugin embeds the file in the app. As a JavaScript module it would add 1.8 MB
// to the bytecode, and its records would stay in memory after a sync.
export const expoHolidaySource = createBundledHolidaySource(async () =>
  JSON.parse(await new File(Paths.bundle, 'holidays.json').text()),
);
