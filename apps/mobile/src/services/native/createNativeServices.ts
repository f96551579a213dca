import Constants from 'expo-constants';

import type { Services } from '../types';
import { configureConnectivity, subscribeToConnectivity } from './connectivity';
import { NativeDatePicker } from './NativeDatePicker';
import { photos } from './photos';
import { sharing } from './sharing';
import { cacheStorage, keyValueStorage, secureStorage } from './storage';

export function createNativeServices(): Services {
  const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;
  configureConnectivity(apiBaseUrl);
  return {
    apiBaseUrl,
    secureStorage,
    keyValueStorage,
    cacheStorage,
    subscribeToConnectivity,
    DatePicker: NativeDatePicker,
    photos,
    sharing,
  };
}
