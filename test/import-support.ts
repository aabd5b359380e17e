import { ImportError, type ImportProblem } from '@/domain/import/import-error';

export function joinLines(...lines: string[]): string {
  return `${lines.join('\n')}\n`;
}

export function captureImportProblem(parse: () => unknown): ImportProblem {
  try {
    parse();
  } catch (error) {
    if (error instanceof ImportError) return error.problem;
    throw error;
  }
  throw new Error('parse did not throw an ImportError');
}

export const LOOP_EXPORT_FILES = {
  'Habits.csv': joinLines(
    'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?',
    '001,Stretch,YES_NO,,,1,1,#00897B,,,,false',
    '002,Плавание,NUMERICAL,,,1,7,#1976D2,km,AT_LEAST,2.0,false',
    '003,Floss,YES_NO,,,1,1,#FF8F00,,,,true',
  ),
  '001 Stretch/Checkmarks.csv': joinLines(
    'Date,Value,Notes',
    '2026-12-04,YES_MANUAL,Before breakfast',
    '2026-12-03,YES_AUTO,',
    '2026-12-02,SKIP,Travelling',
    '2026-12-01,NO,',
    '2026-11-30,UNKNOWN,',
  ),
  '001 Stretch/Scores.csv': joinLines('Date,Score', '2026-12-04,0.0519'),
  '002/Checkmarks.csv': joinLines(
    'Date,Value,Notes',
    '2026-12-03,1250,',
    '2026-12-02,NO,',
    '2026-12-01,UNKNOWN,',
  ),
  '003 Floss/Checkmarks.csv': joinLines('Date,Value,Notes'),
  'Checkmarks.csv': joinLines('Date,Stretch,Плавание,Floss,', '2026-12-04,YES_MANUAL,UNKNOWN,UNKNOWN,'),
};

export async function createZipBytes(textsByPath: Record<string, string>): Promise<Uint8Array> {
  const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } = await import('@zip.js/zip.js');
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  for (const [path, text] of Object.entries(textsByPath))
    await writer.add(path, new Uint8ArrayReader(new TextEncoder().encode(text)));
  return writer.close();
}
