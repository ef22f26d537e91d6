import isNil from 'lodash/isNil';
import type { BatteryHealth, Volume, VolumeUsage } from 'storage-module';
import type { Charging } from '../../device/rules/Charging';
import type { Fact } from '../../device/rules/Fact';
import type { AppInsight } from './AppInsight';

const HOT_C = 40;
const LOW_FREE_SHARE = 0.1;

export type Advice =
  | { type: 'hot'; temperatureC: number; isCharging: boolean }
  | { type: 'health'; health: BatteryHealth }
  | { type: 'lowSpace'; volume: Volume; freeBytes: number; percent: number }
  | { type: 'idleApps'; count: number };

export interface Guidance {
  advice: Advice[];
  /** The rules that lacked their reading. Their silence says nothing. */
  unchecked: Advice['type'][];
}

interface Readings {
  temperatureC?: number | null;
  charging?: Fact<Charging>;
  health?: BatteryHealth | null;
  volumes?: readonly VolumeUsage[] | null;
  apps: readonly AppInsight[] | null;
}

export function guidanceOf({ temperatureC, charging, health, volumes, apps }: Readings): Guidance {
  const advice: Advice[] = [];
  const unchecked: Guidance['unchecked'] = [];
  if (isNil(temperatureC)) unchecked.push('hot');
  else if (temperatureC >= HOT_C)
    advice.push({ type: 'hot', temperatureC, isCharging: charging === 'charging' });
  if (isNil(health)) unchecked.push('health');
  else if (health !== 'good') advice.push({ type: 'health', health });

  if (!volumes?.length || volumes.some(volume => volume.freeBytes === null))
    unchecked.push('lowSpace');
  for (const volume of volumes ?? []) {
    const { freeBytes, totalBytes } = volume;
    if (freeBytes === null || !totalBytes || freeBytes / totalBytes >= LOW_FREE_SHARE) continue;
    // Rounded down, so that 9.9 does not read as the 10 that it is below.
    advice.push({
      type: 'lowSpace',
      volume,
      freeBytes,
      percent: Math.floor((100 * freeBytes) / totalBytes),
    });
  }

  const count = apps?.filter(app => app.use?.isInactive).length ?? 0;
  if (count > 0) advice.push({ type: 'idleApps', count });
  else if (!apps || apps.some(app => isNil(app.use?.isInactive))) unchecked.push('idleApps');
  return { advice, unchecked };
}
