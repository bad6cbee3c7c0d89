import {Linking} from 'react-native';

import type {LinkService} from '../LinkService';

export const linkService: LinkService = {
  openAppSettings(): Promise<void> {
    return Linking.openSettings();
  },

  // No canOpenURL check: from Android 11 it is false for apps that the manifest does not list.
  async openUrl(url: string): Promise<void> {
    await Linking.openURL(url);
  },
};
