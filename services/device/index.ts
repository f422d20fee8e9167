import { setStringAsync } from 'expo-clipboard';

import { DatePicker } from '@/services/device/DatePicker';
import { filePicker, fileSharer } from '@/services/device/files';
import { haptics } from '@/services/device/haptics';
import { keyValueStore } from '@/services/device/keyValueStore';
import { mailLauncher } from '@/services/device/mailLauncher';
import type { Clipboard, Services } from '@/services/types';

const clipboard: Clipboard = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};

export const deviceServices: Services = {
  mailLauncher,
  keyValueStore,
  fileSharer,
  filePicker,
  clipboard,
  haptics,
  DatePicker,
};
