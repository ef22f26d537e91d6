import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Volume, VolumeUsage } from 'storage-module';
import type { Fact } from '../device/rules/Fact';
import { useVolumes } from '../device/useDevice';
import { useIndexOnDemand, useKnownIndex, useRefreshKnownIndex } from '../fileIndex/useIndex';
import { breakdownIn, hasDrifted, type Breakdown } from './rules/Breakdown';
import { useOverview } from './useFiles';

interface StorageUse {
  volumes: Fact<VolumeUsage[]>;
  breakdownOf(volume: Volume): Breakdown | null;
}

/**
 * The Dashboard's figures, which all come from one moment: the listing's, or else a newer reading's, with no breakdown.
 * It has the files listed once the first reading is on screen, and again when a reading has moved away from the listing.
 */
export function useStorageUse(): StorageUse {
  const reading = useVolumes();
  const index = useKnownIndex();
  const overview = useOverview();
  const isFocused = useIsFocused();
  const refresh = useRefreshKnownIndex();
  useIndexOnDemand(isFocused && reading !== undefined, 'whole');
  const driftedReading =
    isFocused && index && reading && hasDrifted(index, reading) ? reading : null;
  useEffect(() => {
    if (driftedReading) refresh();
  }, [driftedReading, refresh]);
  // The overview can lag a moment behind the index, and then keeps the reading of its own.
  const listed = index && !(reading && hasDrifted(index, reading)) ? overview : null;
  if (!listed?.index.usage || listed.index.status === 'cancelled')
    return { volumes: reading, breakdownOf: () => null };
  return {
    volumes: listed.index.usage,
    breakdownOf: volume => breakdownIn(listed.index, listed, volume),
  };
}
