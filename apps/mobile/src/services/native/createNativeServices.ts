import Constants from 'expo-constants';

import { createEventSocket } from '../eventSocket';
import { createSocketPushService } from '../socketPushService';
import type { Services } from '../types';
import { createConnectivitySubscriber } from './connectivity';
import { createCrashReportService } from './crashReports';
import { pickDocument } from './documents';
import { NativeDatePicker } from './NativeDatePicker';
import { photos } from './photos';
import { sharing } from './sharing';
import { cacheStorage, keyValueStorage, secureStorage } from './storage';

export function createNativeServices(): Services {
  // First, so that an error in the remaining setup is reported.
  const crashReports = createCrashReportService(Constants.expoConfig?.extra?.sentryDsn);
  const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;
  const events = createEventSocket(apiBaseUrl);
  return {
    apiBaseUrl,
    secureStorage,
    keyValueStorage,
    cacheStorage,
    subscribeToConnectivity: createConnectivitySubscriber(apiBaseUrl),
    DatePicker: NativeDatePicker,
    crashReports,
    events,
    photos,
    pickDocument,
    push: createSocketPushService(events),
    sharing,
  };
}
