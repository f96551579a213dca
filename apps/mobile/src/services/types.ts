import type { EventMessage, PushMessage } from '@roostdesk/contracts';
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

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; photoId: string } | { status: 'cancelled' | 'denied' };

/** Takes photos and keeps each as a file on the phone, under an id that the server also uses. */
export interface PhotoService {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the id of the photo that was picked while Android had ended the app, if any. */
  recoverPhoto(): Promise<string | null>;
  /** True when only the system settings can grant camera access. */
  isPermissionDenied(): Promise<boolean>;
  openSettings(): Promise<void>;
  getPhotoUri(photoId: string): Promise<string>;
  /** Returns the file as a value for `FormData.append`. */
  getFormPart(photoId: string): Promise<Blob>;
  deletePhoto(photoId: string): Promise<void>;
  /** Removes the photos that were downloaded from the server from the image cache. */
  clearDownloads(): Promise<void>;
}

/** The server's live events. */
export interface EventService {
  /** Connects, and reconnects after each failure. Returns the function that disconnects. */
  openConnection(accessToken: string): () => void;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: EventMessage) => void): () => void;
}

export interface PushService {
  /** Starts delivery. It never rejects: an unreachable server only means no messages. */
  register(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export interface CrashReportService {
  reportError(error: unknown): void;
  /** `source` is an outbox entity's name or `marketplace`. No payload is ever reported. */
  reportSyncFailure(failure: { source: string; code: string; status: number | null }): void;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  /** The file as a value for `FormData.append`. */
  formPart: Blob;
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
  crashReports: CrashReportService;
  events: EventService;
  photos: PhotoService;
  /** Resolves to null when the user closes the picker. */
  pickDocument(): Promise<PickedDocument | null>;
  push: PushService;
  sharing: SharingService;
}
