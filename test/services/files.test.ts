import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { filePicker, fileSharer } from '@/services/device/files';

const mockTextByUri = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }

    get size() {
      return Buffer.byteLength(mockTextByUri.get(this.uri));
    }

    create({ overwrite = false } = {}) {
      if (mockTextByUri.has(this.uri) && !overwrite) throw new Error(`${this.uri} exists`);
      mockTextByUri.set(this.uri, '');
    }

    async write(text: string) {
      await new Promise((resolve) => setImmediate(resolve));
      mockTextByUri.set(this.uri, text);
    }

    async bytes() {
      return new TextEncoder().encode(mockTextByUri.get(this.uri));
    }
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockTextByUri.clear();
});

describe('fileSharer', () => {
  const file = { name: 'backup.json', mimeType: 'application/json', text: '{}' };

  test('opens the share sheet only when the file is written', async () => {
    let sharedText;
    shareAsync.mockImplementation(async (uri) => void (sharedText = mockTextByUri.get(uri)));

    await fileSharer.share(file);

    expect(sharedText).toBe('{}');
  });

  test('overwrites an earlier file of the same name', async () => {
    await fileSharer.share(file);

    await fileSharer.share({ ...file, text: '[]' });

    expect([...mockTextByUri]).toEqual([['file:///cache/backup.json', '[]']]);
  });

  test.each([
    ['application/json', 'public.json'],
    ['text/csv', 'public.comma-separated-values-text'],
  ])('declares %s to both platforms', async (mimeType, UTI) => {
    await fileSharer.share({ ...file, mimeType });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.json', { mimeType, UTI });
  });
});

describe('filePicker', () => {
  test('resolves with null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pick()).toBeNull();
  });

  test('case 7: offers and reads a file of any type', async () => {
    const uri = 'file:///cache/download';
    mockTextByUri.set(uri, '{}');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'download', mimeType: 'application/octet-stream' }],
    });

    const file = await filePicker.pick();

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
    expect(file).toMatchObject({ name: 'download', byteCount: 2 });
    expect(await file.readBytes()).toEqual(new TextEncoder().encode('{}'));
  });
});
