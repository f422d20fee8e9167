import { canOpenURL, openURL } from 'expo-linking';

import { NoMailAppError, type MailLauncher } from '@/services/types';

export const mailLauncher: MailLauncher = {
  async open(mailto) {
    // `canOpenURL` gives false negatives, so its answer only selects the error.
    const hasMailApp = await canOpenURL(mailto).catch(() => false);
    try {
      await openURL(mailto);
    } catch (error) {
      throw hasMailApp ? error : new NoMailAppError('No app handles mailto URLs', { cause: error });
    }
  },
};
