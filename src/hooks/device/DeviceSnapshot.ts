import type { BatteryHealth, VolumeUsage } from 'storage-module';
import type { Services } from '../store/Services';

export type Charging = 'charging' | 'full' | 'discharging';

/** Whatever the system withholds is null. */
export interface DeviceSnapshot {
  takenAtMs: number;
  volumes: VolumeUsage[];
  batteryPercent: number | null;
  charging: Charging | null;
  temperatureC: number | null;
  health: BatteryHealth | null;
  ramTotalBytes: number | null;
  ramAvailableBytes: number | null;
}

const CHARGING = new Map<string | undefined, Charging>([
  ['charging', 'charging'],
  ['full', 'full'],
  ['unplugged', 'discharging'],
]);

/** One source that fails does not hide the others. */
export async function readSnapshot({
  storage,
  deviceInfo,
  now,
}: Services): Promise<DeviceSnapshot> {
  const [volumes, vitals, power, ramTotalBytes] = await Promise.all([
    storage.getVolumes().catch(() => []),
    storage.getVitals().catch(() => null),
    deviceInfo.getPowerState().catch(() => null),
    deviceInfo.getTotalMemory().catch(() => -1),
  ]);
  // Without a battery reading, device-info gives a level of 0 or 1. Only our module can tell.
  const battery = vitals?.battery;
  const level = battery ? power?.batteryLevel : undefined;
  return {
    takenAtMs: now(),
    volumes,
    batteryPercent: level !== undefined && level >= 0 ? Math.round(level * 100) : null,
    charging: (battery && CHARGING.get(power?.batteryState)) ?? null,
    temperatureC: battery?.temperatureC ?? null,
    health: battery?.health ?? null,
    ramTotalBytes: ramTotalBytes > 0 ? ramTotalBytes : null,
    ramAvailableBytes: vitals?.ramAvailableBytes ?? null,
  };
}
