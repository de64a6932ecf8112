import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildBundle, runHermesTool } from './buildTools';
import { findForbiddenSources } from './findForbiddenSources';

const assertReleaseSources = (sourceMapPath: string) => {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  // Guards against a path format in which no forbidden source could match.
  if (!sourcePaths.includes('src/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list src/App.tsx`);
  }
  const forbiddenPaths = findForbiddenSources(sourcePaths);
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${forbiddenPaths.join('\n')}`,
    );
  }
};

const checkPlatform = (platform: string): string => {
  const outputDirectory = path.join('build', platform);
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  const bundlePath = buildBundle({
    entryPath: 'index.js',
    platform,
    outputDirectory,
  });
  assertReleaseSources(`${bundlePath}.map`);
  runHermesTool('hermesc', [
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sizeMb = statSync(bytecodePath).size / 1e6;
  return `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, no development code`;
};

console.log(['android', 'ios'].map(checkPlatform).join('\n'));
