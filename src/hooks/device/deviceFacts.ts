import type { BatteryHealth } from 'storage-module';
import type { Readings } from './deviceSlice';
import type { Charging } from './rules/Charging';
import type { Fact } from './rules/Fact';

export interface Battery {
  percent: Fact<number>;
  charging: Fact<Charging>;
  temperatureC: Fact<number>;
  health: Fact<BatteryHealth>;
}

export interface Ram {
  totalBytes: Fact<number>;
  availableBytes: Fact<number>;
  usedBytes: Fact<number>;
}

const CHARGING = new Map<string | undefined, Charging>([
  ['charging', 'charging'],
  ['full', 'full'],
  ['unplugged', 'discharging'],
]);

export function batteryOf({ vitals, power }: Readings): Battery {
  const battery = vitals && vitals.battery;
  // Without a battery reading, device-info gives a level of 0 or 1. Only our module can tell.
  const state = battery && power;
  const level = state?.batteryLevel ?? -1;
  return {
    percent: state && (level >= 0 ? Math.round(level * 100) : null),
    charging: state && (CHARGING.get(state.batteryState) ?? null),
    temperatureC: battery && battery.temperatureC,
    health: battery && battery.health,
  };
}

export function ramOf({ vitals, ramTotalBytes }: Readings): Ram {
  const totalBytes = typeof ramTotalBytes === 'number' && ramTotalBytes <= 0 ? null : ramTotalBytes;
  const availableBytes = vitals && vitals.ramAvailableBytes;
  const usedBytes = totalBytes && availableBytes && totalBytes - availableBytes;
  return { totalBytes, availableBytes, usedBytes };
}
