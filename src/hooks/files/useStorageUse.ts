import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Volume, VolumeUsage } from 'storage-module';
import type { Fact } from '../device/rules/Fact';
import { useVolumes } from '../device/useDevice';
import {
  useIndexOnDemand,
  useKnownIndex,
  useListed,
  useRefreshKnownIndex,
} from '../fileIndex/useIndex';
import { useAppSelector } from '../store/useStore';
import { breakdownIn, hasDrifted, type Breakdown } from './rules/Breakdown';
import { useOverview } from './useFiles';

interface StorageUse {
  volumes: Fact<VolumeUsage[]>;
  breakdownOf(volume: Volume): Breakdown | null;
}

/**
 * The Dashboard's figures, which all come from one moment: the listing's, or else a newer reading's, with no breakdown.
 * It has the files listed once the first reading is on screen, again when a reading has moved away from the listing,
 * and after an operation, whose own effect on the free space could hide a change from outside.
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
  // It waits for the lock, and for the summary to close, so that it holds up no Undo.
  const isFree = useAppSelector(
    ({ work, operation }) => !work.holder && operation.phase === 'idle',
  );
  const { failureCause } = useListed();
  const mayHideChanges = isFocused && isFree && failureCause === null && index?.isUsageNewer;
  useEffect(() => {
    if (mayHideChanges) refresh();
  }, [mayHideChanges, refresh]);
  // The overview can lag a moment behind the index, and then keeps the reading of its own.
  const listed = index && !(reading && hasDrifted(index, reading)) ? overview : null;
  if (!listed?.index.usage || listed.index.status === 'cancelled')
    return { volumes: reading, breakdownOf: () => null };
  return {
    volumes: listed.index.usage,
    breakdownOf: volume => breakdownIn(listed.index, listed, volume),
  };
}
