// Writes assets/licences.json for each direct dependency and each package whose code is in a phone bundle.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { exportBundles, listBundledSources } from './export-bundles.mts';

const readJson = <Content,>(path: string): Content => JSON.parse(readFileSync(path, 'utf8')) as Content;

function readLicence(packageDirectory: string): { name: string; licence: string; text: string } {
  const { name, license: licence } = readJson<{ name: string; license: string }>(
    `${packageDirectory}/package.json`,
  );
  const fileNames = readdirSync(packageDirectory).filter((fileName) =>
    /^(licen[cs]e|notice)($|[.-])/i.test(fileName),
  );
  const text = fileNames
    .map((fileName) => readFileSync(`${packageDirectory}/${fileName}`, 'utf8'))
    .join('\n\n');
  // Joins hard-wrapped lines, so that the text fits a phone.
  return {
    name,
    licence,
    text:
      text
        .replace(/\r/g, '')
        .replace(/(\S) *\n *(?=\S)/g, '$1 ')
        .replace(/^ +/gm, '')
        .trim() || licence,
  };
}

const bundledDirectories = listBundledSources(exportBundles({ hasBytecode: false })).flatMap(
  (source) => source.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? [],
);
const directDirectories = Object.keys(readJson<{ dependencies: object }>('package.json').dependencies).map(
  (name) => `node_modules/${name}/`,
);
const licences = [...new Set([...directDirectories, ...bundledDirectories])].sort().map(readLicence);
const uniqueLicences = new Map(licences.map((licence) => [licence.name, licence])).values();

const groups = Array.from(
  Map.groupBy(uniqueLicences, ({ text }) => text),
  ([text, packages]) => ({ names: packages.map(({ name }) => name), licence: packages[0]?.licence, text }),
);
writeFileSync('assets/licences.json', `${JSON.stringify(groups, null, 1)}\n`);
