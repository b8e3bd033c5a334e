import Share from 'react-native-share';
import type { ShareSheet } from '../services/system';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile(file) {
    await Share.open({ url: file.uri, type: file.mimeType, failOnCancel: false });
  },
};
