import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { Links } from '../types/dependencies.types';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  shareText: async ({ title, message }) => {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },
};
