import { TextInput } from 'react-native';

import { createSocketPushService } from '@/services/socketPushService';
import type { DatePickerProps, KeyValueStorage, Services } from '@/services/types';

import { createFakeEvents } from './fakeEvents';
import { createFakePhotos } from './fakePhotos';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput testID="date-picker-input" onChangeText={onConfirm} />;
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const { events = createFakeEvents() } = overrides;
  return {
    apiBaseUrl: 'http://api.test',
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    subscribeToConnectivity: () => () => undefined,
    DatePicker: FakeDatePicker,
    crashReports: { reportError: jest.fn(), reportSyncFailure: jest.fn() },
    events,
    photos: createFakePhotos(),
    pickDocument: jest.fn().mockResolvedValue(null),
    push: createSocketPushService(events),
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      printHtml: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      openWhatsApp: jest.fn().mockResolvedValue(undefined),
    },
    ...overrides,
  };
}
