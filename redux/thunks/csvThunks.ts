import { nanoid } from '@reduxjs/toolkit';

import { MAX_FILE_BYTES } from '@/constants/limits';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { parseItemsCsvInSteps } from '@/domain/catalog/parseItemsCsv';
import type { CsvError } from '@/domain/csv/csvError';
import { planItemImport, type ItemImportPlan } from '@/domain/csv/planItemImport';
import { formatLocalDate } from '@/domain/dates/localDate';
import { selectOwnItems } from '@/redux/selectors/catalogSelectors';
import { importItems } from '@/redux/slices/itemsSlice';
import { showToast } from '@/redux/slices/toastSlice';
import type { AppThunk } from '@/redux/store';
import type { PickedFile } from '@/services/types';
import { yieldToEventLoop, type ProgressListener } from '@/storage/batches';

/** In code points, which keeps a file name under 255 bytes. */
const MAX_TITLE_LENGTH = 50;

export type CsvPickResult =
  | { status: 'canceled' }
  | { status: 'unreadable' }
  | { status: 'rejected'; errors: CsvError[] }
  | { status: 'planned'; fileName: string; plan: ItemImportPlan };

function planCsvFile(
  file: PickedFile,
  onProgress: ProgressListener,
): AppThunk<Promise<CsvPickResult>> {
  return async (_dispatch, getState) => {
    if (file.byteCount > MAX_FILE_BYTES.csv) {
      return { status: 'rejected', errors: [{ rowNumber: null, cause: 'tooLarge' }] };
    }
    onProgress(0);
    const steps = parseItemsCsvInSteps(await file.readBytes());
    let step = steps.next();
    while (!step.done) {
      onProgress(step.value);
      await yieldToEventLoop();
      step = steps.next();
    }
    const fileErrors = step.value.errors.filter((error) => error.rowNumber === null);
    if (fileErrors.length > 0) return { status: 'rejected', errors: fileErrors };

    const plan = planItemImport(
      selectOwnItems(getState()),
      step.value,
      nanoid,
      new Date().toISOString(),
    );
    return { status: 'planned', fileName: file.name, plan };
  };
}

/** Lets the user pick a CSV file and returns what importing it would do. Changes nothing. */
export function pickItemsCsv(onProgress: ProgressListener): AppThunk<Promise<CsvPickResult>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const file = await services.filePicker.pick();
      return file ? await dispatch(planCsvFile(file, onProgress)) : { status: 'canceled' };
    } catch {
      return { status: 'unreadable' };
    }
  };
}

export function saveImportedItems(
  items: CatalogItem[],
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    onProgress(0);
    await yieldToEventLoop();
    dispatch(importItems(items));
    await persistence.flush(onProgress);
  };
}

/** `title` goes into the file name, without the characters that a file name or URL reserves. */
export function shareCsv(title: string, text: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const safeTitle = [...title.replace(/[\s\p{Cc}\\/:*?"<>|#%&[\]^`{}]+/gu, '-')]
      .slice(0, MAX_TITLE_LENGTH)
      .join('');
    const name = `sparkslip-${safeTitle}-${formatLocalDate(new Date())}.csv`;
    try {
      await services.fileSharer.share({ name, mimeType: 'text/csv', text });
    } catch {
      dispatch(showToast({ key: 'shareFailed', isWarning: true }));
    }
  };
}
