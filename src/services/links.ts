import { encode as encodeBase64 } from 'js-base64';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Links } from '../types/dependencies.types';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  shareText: async ({ title, message }) => {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },
  shareTextFile: async ({ title, message, baseName }) => {
    await Share.open({
      title,
      subject: title,
      url: `data:text/plain;base64,${encodeBase64(message)}`,
      type: 'text/plain',
      // Android appends the extension itself.
      filename: Platform.OS === 'ios' ? `${baseName}.txt` : baseName,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
