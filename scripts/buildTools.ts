import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

// React Native ships only the compiler, so the VM comes from an older release.
const PACKAGE_DIRECTORIES = {
  hermesc: 'node_modules/hermes-compiler/hermesc',
  hermes: 'node_modules/hermes-engine-cli',
};

interface BundleOptions {
  entryPath: string;
  platform: string;
  outputDirectory: string;
}

/** Builds a release bundle and its source map in an emptied `outputDirectory`. Returns the bundle's path. */
export const buildBundle = ({
  entryPath,
  platform,
  outputDirectory,
}: BundleOptions): string => {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryPath}`,
      '--dev=false',
      // Gradle and Xcode also pass unminified code to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundlePath;
};

/** Runs the Hermes compiler or VM with optimization and without warnings. */
export const runHermesTool = (
  toolName: keyof typeof PACKAGE_DIRECTORIES,
  args: string[],
): void => {
  const binaryDirectory = BINARY_DIRECTORIES[process.platform];
  if (!binaryDirectory) {
    throw new Error(
      `${toolName} has no binary for platform ${process.platform}`,
    );
  }
  const fileName = process.platform === 'win32' ? `${toolName}.exe` : toolName;
  execFileSync(
    path.join(PACKAGE_DIRECTORIES[toolName], binaryDirectory, fileName),
    ['-w', '-O', ...args],
    { stdio: 'inherit' },
  );
};
