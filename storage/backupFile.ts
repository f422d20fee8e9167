import { z } from 'zod';

import { MAX_FILE_BYTES } from '@/constants/limits';
import { timestampSchema } from '@/domain/fieldSchemas';
import type { UserData } from '@/domain/userData';
import type { PickedFile } from '@/services/types';
import type { ProgressListener } from '@/storage/batches';
import { countUtf8Bytes } from '@/domain/text/countUtf8Bytes';
import { FORMAT_VERSION, newerFormatSchema } from '@/storage/manifest';
import { InvalidDataError, parseField, validateUserData } from '@/storage/validateUserData';

const APP_ID = 'sparkslip';

export type BackupRejection =
  'unreadable' | 'tooLarge' | 'corrupt' | 'foreign' | 'newerFormat' | 'invalidData';

export type BackupResult =
  | { status: 'valid'; data: UserData; exportedAt: string }
  | {
      status: 'rejected';
      cause: BackupRejection;
      /** For `invalidData`: the path of the first invalid field, or the duplicate id. */
      detail?: string;
    };

const appIdSchema = z.object({ app: z.literal(APP_ID) });

const backupSchema = appIdSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  data: z.unknown(),
});

/**
 * Returns the text of a backup that `readBackup` accepts, or null when it would be too large.
 * Rejects with `InvalidDataError` when `readBackup` would refuse `data`.
 */
export async function serializeBackup(data: UserData, exportedAt: string): Promise<string | null> {
  const backup: z.infer<typeof backupSchema> = {
    app: APP_ID,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    data: await validateUserData(data),
  };
  const text = JSON.stringify(backup);
  return countUtf8Bytes(text) > MAX_FILE_BYTES.backup ? null : text;
}

/** Returns undefined unless `bytes` is JSON in UTF-8, with or without a byte order mark. */
function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

function rejectBackup(cause: BackupRejection): BackupResult {
  return { status: 'rejected', cause };
}

/** Validates the whole of `file`, whatever its name or type. */
export async function readBackup(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<BackupResult> {
  if (file.byteCount > MAX_FILE_BYTES.backup) return rejectBackup('tooLarge');
  const bytes = await file.readBytes().catch(() => null);
  if (bytes === null) return rejectBackup('unreadable');
  // A document provider may report no size.
  if (bytes.length > MAX_FILE_BYTES.backup) return rejectBackup('tooLarge');

  const json = decodeJson(bytes);
  if (json === undefined) return rejectBackup('corrupt');
  if (!appIdSchema.safeParse(json).success) return rejectBackup('foreign');
  if (newerFormatSchema.safeParse(json).success) return rejectBackup('newerFormat');

  try {
    const { exportedAt, data } = parseField(backupSchema, json, []);
    return { status: 'valid', data: await validateUserData(data, onProgress), exportedAt };
  } catch (error) {
    if (!(error instanceof InvalidDataError)) throw error;
    return { status: 'rejected', cause: 'invalidData', detail: error.message };
  }
}
