// Usage: npm run licenses:generate [-- SOURCE_MAP...]
// The default source maps are the output of `npm run bundle:check`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/assets/licenseNotices.json';
const DEFAULT_SOURCE_MAP_PATHS = [
  'build/android/index.bundle.map',
  'build/ios/index.bundle.map',
];
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const HORIZONTAL_RULE_PATTERN = /^[-=]{3,}$/gm;

// prettier-ignore
const LICENSE_FILES = [
  ['Terrabrief', 'MIT', 'LICENSE'],
  ['Inter', 'OFL-1.1', 'licenses/Inter-OFL-1.1.txt'],
  ['Material Design Icons', 'Apache-2.0', 'licenses/MaterialDesignIcons-Apache-2.0.txt'],
  ['Unicode CLDR', 'Unicode-3.0', 'licenses/CLDR-Unicode-3.0.txt'],
  ['Visionscarto World Atlas', 'BSD-3-Clause', 'licenses/Visionscarto-BSD-3-Clause.txt'],
  ['World Atlas', 'ISC', 'licenses/WorldAtlas-ISC.txt'],
];

const readJson = (filePath: string) =>
  JSON.parse(readFileSync(filePath, 'utf8'));

/** Joins the lines of each paragraph, so that the text wraps at any screen width. */
const readLicenseText = (filePath: string): string =>
  readFileSync(filePath, 'utf8')
    .replace(HORIZONTAL_RULE_PATTERN, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().split(/\s+/).join(' '))
    .join('\n\n');

const findBundledDirectories = (sourceMapPath: string): string[] => {
  const sources: string[] = readJson(sourceMapPath).sources;
  return sources.flatMap(
    source =>
      PACKAGE_DIRECTORY_PATTERN.exec(source.replaceAll(path.sep, '/')) ?? [],
  );
};

const readPackageNotice = (directory: string) => {
  const { name, license }: Record<string, string> = readJson(
    path.join(directory, 'package.json'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName && readLicenseText(path.join(directory, fileName));
  return { name, license, text: text ?? null };
};

const sourceMapPaths =
  process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_SOURCE_MAP_PATHS;
// A direct dependency's native code is linked even if none of its JavaScript is bundled.
const packageDirectories = new Set([
  ...Object.keys(readJson('package.json').dependencies).map(
    name => `node_modules/${name}/`,
  ),
  ...sourceMapPaths.flatMap(findBundledDirectories),
]);
const noticesByName = new Map(
  Array.from(packageDirectories, readPackageNotice)
    .sort((a, b) => a.name.localeCompare(b.name, 'en'))
    .map(notice => [notice.name, notice]),
);
const notices = [
  ...LICENSE_FILES.map(([name, license, filePath]) => ({
    name,
    license,
    text: readLicenseText(filePath),
  })),
  ...noticesByName.values(),
];

writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
