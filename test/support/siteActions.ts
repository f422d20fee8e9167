import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/fakeServices';
import { launchOnTab } from '@/test/support/orderActions';
import { buildSiteData } from '@/test/support/siteData';
import { enterText, getSentEmail, pressButton, pressElement } from '@/test/support/userActions';

export function launchWithSuppliers(tab: string, data = {}): Promise<FakeServices> {
  return launchOnTab(tab, buildSiteData(data));
}

export async function selectSegment(name: string): Promise<void> {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function enterCut(rowNumber: number, length: string, count: string, tag = '') {
  await enterText(`Cut ${rowNumber}, Length (m)`, length);
  await enterText(`Cut ${rowNumber}, Count`, count);
  await enterText(`Cut ${rowNumber}, Tag`, tag);
}

/** Goes from the Cart to the mail app, and returns the email. */
export async function sendCart(services: FakeServices) {
  await pressButton('Create order email');
  await pressButton('Open in mail app');
  return getSentEmail(services);
}

/** Makes the file picker return a file with `content`. */
export function providePickedFile(services: FakeServices, name: string, content): void {
  const bytes = Uint8Array.from(Buffer.from(content));
  services.filePicker.pick.mockResolvedValue({
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
}

export function getSharedFile(services: FakeServices) {
  return services.fileSharer.share.mock.lastCall[0];
}

/** Presses `dateLabel`, whose date picker throws. React logs the error that the boundary catches. */
export async function causeRenderError(services: FakeServices, dateLabel: string): Promise<void> {
  services.DatePicker.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  expect(console.error).not.toHaveBeenCalled();
  jest.mocked(console.error).mockImplementation(() => {});
  await pressButton(new RegExp(`^${dateLabel}, `));
  jest.mocked(console.error).mockClear();
}
