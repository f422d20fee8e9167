import { formatLocalDate } from '@/domain/dates/localDate';
import type { UserData } from '@/domain/userData';
import { replaceUserData } from '@/redux/actions';
import { updateSettings } from '@/redux/slices/settingsSlice';
import type { AppThunk } from '@/redux/store';
import { readBackup, serializeBackup, type BackupResult } from '@/storage/backupFile';
import type { ProgressListener } from '@/storage/batches';

export type BackupExportResult = 'shared' | 'tooLarge' | 'ordersUnavailable' | 'failed';
export type BackupPickResult = BackupResult | { status: 'canceled' };
export type BackupImportResult = 'saved' | 'notSaved' | 'ordersUnavailable';

/** Shares the state in memory, so it also works while writes fail. */
export function exportBackup(): AppThunk<Promise<BackupExportResult>> {
  return async (dispatch, getState, { services, persistence }) => {
    if (!(await persistence.waitForOrders())) return 'ordersUnavailable';

    const now = new Date();
    const lastExportStartedAt = now.toISOString();
    const { settings, suppliers, usage, cart, items, orders } = getState();
    // The file holds the timestamp too, so importing it restores exactly the state after the export.
    const exportedSettings = { ...settings, lastExportStartedAt };
    const data: UserData = { settings: exportedSettings, suppliers, usage, cart, items, orders };
    try {
      const text = await serializeBackup(data, lastExportStartedAt);
      if (text === null) return 'tooLarge';
      const name = `sparkslip-backup-${formatLocalDate(now)}.json`;
      await services.fileSharer.share({ name, mimeType: 'application/json', text });
    } catch {
      return 'failed';
    }
    dispatch(updateSettings({ lastExportStartedAt }));
    return 'shared';
  };
}

/** Lets the user pick a file and validates it. It changes nothing. */
export function pickBackup(onProgress: ProgressListener): AppThunk<Promise<BackupPickResult>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const file = await services.filePicker.pick();
      return file === null ? { status: 'canceled' } : await readBackup(file, onProgress);
    } catch {
      return { status: 'rejected', cause: 'unreadable' };
    }
  };
}

/** Replaces all data in one commit. After `notSaved`, `data` is in memory and its write is retried. */
export function importBackup(
  data: UserData,
  onProgress: ProgressListener,
): AppThunk<Promise<BackupImportResult>> {
  return async (dispatch, _getState, { persistence }) => {
    if (!(await persistence.waitForOrders())) return 'ordersUnavailable';
    dispatch(replaceUserData(data));
    return (await persistence.flush(onProgress)) ? 'saved' : 'notSaved';
  };
}
