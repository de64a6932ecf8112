import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { toUint8Array } from 'js-base64';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { Files } from '../types/dependencies.types';

const MIME_TYPES = { txt: 'text/plain', json: 'application/json' };

/** Matches the shared files, and `app.terrabrief-Inbox`, into which iOS copies a picked file. */
const OWN_FILE_PATTERN = /terrabrief/;

/** The directory that react-native-share also uses, so that one removal covers the exports of release 1.0. */
const getTemporaryDirectory = (): string =>
  Platform.OS === 'ios'
    ? Dirs.DocumentDir.replace(/Documents$/, 'tmp')
    : `${Dirs.CacheDir}/Download`;

export const files: Files = {
  shareFile: async ({ title, baseName, extension, text }) => {
    const directory = getTemporaryDirectory();
    if (!(await FileSystem.exists(directory))) {
      await FileSystem.mkdir(directory);
    }
    const path = `${directory}/${baseName}.${extension}`;
    await FileSystem.writeFile(path, text);
    await Share.open({
      title,
      subject: title,
      url: `file://${path}`,
      type: MIME_TYPES[extension],
      failOnCancel: false,
    });
  },

  pickFile: async () => {
    try {
      // Mail and chat apps change a file's name and type, so the picker filters by neither.
      const [{ uri, name, size }] = await pick();
      return {
        name: name ?? '',
        sizeBytes: size ?? (await FileSystem.stat(uri)).size,
        readBytes: async () =>
          toUint8Array(await FileSystem.readFile(uri, 'base64')),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  removeTemporaryFiles: async () => {
    const directory = getTemporaryDirectory();
    if (await FileSystem.exists(directory)) {
      const fileNames = await FileSystem.ls(directory);
      await Promise.all(
        fileNames
          .filter(fileName => OWN_FILE_PATTERN.test(fileName))
          .map(fileName => FileSystem.unlink(`${directory}/${fileName}`)),
      );
    }
  },
};
