import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import { getPowerState, getTotalMemory } from 'react-native-device-info';
import { phoneStorage } from 'storage-module/phoneStorage';
import type { Services } from './src/hooks/store/Services';

export const phoneServices: Services = {
  storage: phoneStorage,
  deviceInfo: { getPowerState, getTotalMemory },
  keyValueStore: createAsyncStorage('storage-cleaner'),
  share: message => Share.share({ message }),
  now: Date.now,
  systemLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
