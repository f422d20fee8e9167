import { canOpenURL, openURL } from 'expo-linking';

import { mailLauncher } from '@/services/device/mailLauncher';
import { NoMailAppError } from '@/services/types';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const MAILTO_URL = 'mailto:a@example.com?subject=%5BOrder%5D&body=B';
const PLATFORM_ERROR = new Error('Could not open URL');

beforeEach(() => jest.resetAllMocks());

test('canOpenURL is called first, and the URL is passed on unchanged', async () => {
  canOpenURL.mockResolvedValue(true);

  await mailLauncher.open(MAILTO_URL);

  expect(openURL.mock.calls).toEqual([[MAILTO_URL]]);
  expect(canOpenURL.mock.invocationCallOrder[0]).toBeLessThan(openURL.mock.invocationCallOrder[0]);
});

test('case 4: mail opens with no error although canOpenURL is false', async () => {
  canOpenURL.mockResolvedValue(false);

  await mailLauncher.open(MAILTO_URL);

  expect(openURL).toHaveBeenCalledWith(MAILTO_URL);
});

test('mail opens although canOpenURL rejects', async () => {
  canOpenURL.mockRejectedValue(PLATFORM_ERROR);

  await mailLauncher.open(MAILTO_URL);

  expect(openURL).toHaveBeenCalledWith(MAILTO_URL);
});

test('a failure without a mail app rejects with NoMailAppError', async () => {
  canOpenURL.mockResolvedValue(false);
  openURL.mockRejectedValue(PLATFORM_ERROR);

  await expect(mailLauncher.open(MAILTO_URL)).rejects.toBeInstanceOf(NoMailAppError);
});

test("a failure with a mail app rejects with the platform's error", async () => {
  canOpenURL.mockResolvedValue(true);
  openURL.mockRejectedValue(PLATFORM_ERROR);

  await expect(mailLauncher.open(MAILTO_URL)).rejects.toBe(PLATFORM_ERROR);
});
