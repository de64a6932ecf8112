import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findForbiddenSources } from './findForbiddenSources';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (executablePath: string, args: string[]) =>
  execFileSync(executablePath, args, { stdio: 'inherit' });

const buildBundle = (platform: string, bundlePath: string) =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified code to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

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

const compileBytecode = (bundlePath: string, bytecodePath: string) => {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no binary for platform ${process.platform}`);
  }
  runCommand(path.join('node_modules/hermes-compiler/hermesc', hermescPath), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
};

const checkPlatform = (platform: string): string => {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  assertReleaseSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMb = statSync(bytecodePath).size / 1e6;
  return `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, no development code`;
};

console.log(['android', 'ios'].map(checkPlatform).join('\n'));
