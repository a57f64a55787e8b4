import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareOut } from '../shareOut';

export const expoShareOut: ShareOut = {
  // expo-sharing takes only files.
  async shareText(text, title) {
    await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
  },

  shareFile: ({ uri, mime }) => shareAsync(uri, { mimeType: mime }),
};
