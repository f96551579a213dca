import type { PushMessage } from '@roostdesk/contracts';

import { createEventSocket } from '@/services/eventSocket';
import { createSocketPushService } from '@/services/socketPushService';
import type { KeyValueStorage, Services } from '@/services/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { pickDocument } from './browserFiles';
import { browserPhotos } from './browserPhotos';
import { browserSharing } from './browserSharing';
import { createFakePushService } from './fakePushService';

declare global {
  /** Set by the end-to-end tests, so that one build serves any API port. */
  var ROOSTDESK_API_BASE_URL: string | undefined;
  /** Set by an end-to-end test to replace the server's notifications. */
  var ROOSTDESK_PUSH_SCRIPT: PushMessage[] | undefined;
}

export function createPreviewServices(): Services {
  const apiBaseUrl = globalThis.ROOSTDESK_API_BASE_URL ?? process.env.EXPO_PUBLIC_API_BASE_URL;
  if (!apiBaseUrl) {
    throw new Error('EXPO_PUBLIC_API_BASE_URL is not set. Start the preview with `npm run dev`.');
  }
  const events = createEventSocket(apiBaseUrl);
  const pushScript = globalThis.ROOSTDESK_PUSH_SCRIPT;
  return {
    apiBaseUrl,
    secureStorage: createBrowserStorage('secure'),
    keyValueStorage: createBrowserStorage('kv'),
    cacheStorage: createBrowserStorage('cache'),
    subscribeToConnectivity,
    DatePicker: BrowserDatePicker,
    crashReports: { reportError: console.error, reportSyncFailure: console.info },
    events,
    push: pushScript ? createFakePushService(pushScript) : createSocketPushService(events),
    photos: browserPhotos,
    pickDocument,
    sharing: browserSharing,
  };
}

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(`${prefix}:${key}`),
    setItem: (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: (key) => localStorage.removeItem(`${prefix}:${key}`),
  };
}

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const notifyListener = () => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', notifyListener, { signal: controller.signal });
  window.addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}
