import type { AsyncStorage } from '@tanstack/react-query-persist-client';
import type { ComponentType } from 'react';

/** Synchronous storage: `setItem` returns once the value is on disk, and throws if it is not. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  /** India wall-clock value: `yyyy-MM-dd` in date mode, `yyyy-MM-ddTHH:mm` in datetime mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}

/** Hands content to other apps. A user who dismisses the system dialog causes no rejection. */
export interface SharingService {
  shareFile(file: { fileName: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  printHtml(html: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Without WhatsApp, shares `text` through the share sheet, or rejects if there is no `text`. */
  openWhatsApp(message: { phoneNumber: string; text?: string }): Promise<void>;
}

/** Device capabilities, which the entry point passes to `AppRoot`. */
export interface Services {
  apiBaseUrl: string;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  /** Holds the query cache, which is too large to write synchronously. */
  cacheStorage: AsyncStorage<string>;
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  DatePicker: ComponentType<DatePickerProps>;
  sharing: SharingService;
}
