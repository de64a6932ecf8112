import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../../../src/types/user.types';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** A new `Language` fails the type check here until it has a native locale. */
const NATIVE_LOCALE_BY_LANGUAGE: Record<Language, string> = {
  en: 'en',
  es: 'es',
  fr: 'fr',
  de: 'de',
  zh: 'zh-Hans',
};

export const NATIVE_LOCALES = Object.values(NATIVE_LOCALE_BY_LANGUAGE);

export const listFileNames = (directory: string, extension: string): string[] =>
  readdirSync(path.join(PROJECT_ROOT, directory)).filter(fileName =>
    fileName.endsWith(extension),
  );

export const FONT_FILE_NAMES = listFileNames('src/assets/fonts', '.ttf');

export const readBytes = (filePath: string): Buffer =>
  readFileSync(path.join(PROJECT_ROOT, filePath));

export const readText = (filePath: string): string =>
  readBytes(filePath).toString();

/** Reads the IHDR chunk, which is at a fixed offset. Color types 4 and 6 have alpha. */
export const readPngHeader = (filePath: string) => {
  const bytes = readBytes(filePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: [4, 6].includes(bytes[25]),
  };
};
