import type { ComponentType, ReactNode } from 'react';

import type { Language } from '@/constants/languages';

export interface MailLauncher {
  /** Rejects with `NoMailAppError` when no app handles `mailto`, or with the platform's error. */
  open(mailto: string): Promise<void>;
}

export class NoMailAppError extends Error {}

export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  /** Resolves with one value per key, in the order of `keys`; null for a missing key. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Not atomic: after a failure or a kill, any subset of `entries` may be stored. */
  writeValues(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface FileSharer {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  share(file: SharedFile): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
}

export interface DatePickerProps {
  initialDate: Date;
  language: Language;
  accentColor: string;
  onSelect(date: Date): void;
  /** Called when a system dialog closes, with or without a selection. */
  onClose(): void;
  /** Wraps a picker that is drawn inside the app; a system dialog does not use it. */
  Container: ComponentType<{ children: ReactNode }>;
}

export interface Services {
  mailLauncher: MailLauncher;
  keyValueStore: KeyValueStore;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  clipboard: Clipboard;
  haptics: Haptics;
  /** Shows a date picker while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
