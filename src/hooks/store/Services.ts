import type { StorageModule } from 'storage-module';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The part of react-native-device-info that the app uses. It gives -1 for unknown RAM. */
export interface DeviceInfo {
  getPowerState(): Promise<{ batteryLevel?: number; batteryState?: string }>;
  getTotalMemory(): Promise<number>;
}

/** All that differs between the phone, the desktop and a test. Each entry hands its own to the app. */
export interface Services {
  storage: StorageModule;
  deviceInfo: DeviceInfo;
  keyValueStore: KeyValueStore;
  share(text: string): Promise<unknown>;
  now(): number;
  systemLocale(): string;
}
