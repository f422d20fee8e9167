import type { DatePickerProps, MailLauncher, Services, SharedFile } from '@/services/types';
import { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';

class FakeMailLauncher implements MailLauncher {
  readonly openedUrls: string[] = [];
  error: Error | null = null;

  async open(mailto: string): Promise<void> {
    if (this.error) throw this.error;
    this.openedUrls.push(mailto);
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(keyValueStore = new FakeKeyValueStore()) {
  const services = {
    keyValueStore,
    mailLauncher: new FakeMailLauncher(),
    fileSharer: { share: jest.fn(async (_file: SharedFile) => {}) },
    filePicker: { pick: jest.fn<ReturnType<Services['filePicker']['pick']>, []>(async () => null) },
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    DatePicker: jest.fn((_props: DatePickerProps) => null),
  };
  return services satisfies Services;
}
