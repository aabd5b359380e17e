import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

/** Metro writes an index map with sections, and the Hermes compiler a flat one. */
interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

/** Exports the Android and iOS bundles with source maps, and returns the output directory. */
export function exportBundles({ hasBytecode }: { hasBytecode: boolean }): string {
  const outputDirectory = '.cache/export';
  execSync(
    `npx expo export --platform android --platform ios --source-maps --output-dir ${outputDirectory}${hasBytecode ? '' : ' --no-bytecode'}`,
    { stdio: 'inherit' },
  );
  return outputDirectory;
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

export function listBundledSources(outputDirectory: string): string[] {
  return globSync(`${outputDirectory}/**/*.map`).flatMap((path) =>
    listSources(JSON.parse(readFileSync(path, 'utf8'))),
  );
}
