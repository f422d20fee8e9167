import { BrowserDatePicker } from '@/dev/standIns/BrowserDatePicker';
import { keyValueStore } from '@/services/device/keyValueStore';
import { NoMailAppError, type FilePicker, type FileSharer, type Services } from '@/services/types';

const fileSharer: FileSharer = {
  async share({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

const filePicker: FilePicker = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, byteCount: file.size, readBytes: () => file.bytes() } : null,
        );
      };
      input.click();
    }),
};

/** AsyncStorage is the real library, which uses `localStorage` in a browser. */
export function createBrowserServices(showMailApp: (mailtoUrl: string) => void): Services {
  return {
    mailLauncher: {
      async open(mailtoUrl) {
        if (location.search === '?noMailApp') throw new NoMailAppError('The URL has ?noMailApp');
        showMailApp(mailtoUrl);
      },
    },
    keyValueStore,
    fileSharer,
    filePicker,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    haptics: { playTick: () => undefined, playSuccess: () => undefined },
    DatePicker: BrowserDatePicker,
  };
}
