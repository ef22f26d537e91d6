import { useAppDispatch, useAppSelector } from '../store/useStore';
import { onboardingFinished, screenChanged, type LaunchState } from './launchSlice';

interface Launch {
  needsOnboarding: boolean;
  returnTo: LaunchState['returnTo'];
  finishOnboarding(): void;
  setReturnTo(screen: LaunchState['returnTo']): void;
}

export function useLaunch(): Launch {
  const dispatch = useAppDispatch();
  return {
    // A failed read is no proof of a first run.
    needsOnboarding: useAppSelector(
      ({ launch, saving }) => !launch.onboardingDone && !saving.launch.isUnread,
    ),
    returnTo: useAppSelector(({ launch }) => launch.returnTo),
    finishOnboarding: () => dispatch(onboardingFinished()),
    setReturnTo: screen => dispatch(screenChanged(screen)),
  };
}

export function useLastScanMs(): number | null {
  return useAppSelector(({ launch }) => (launch.lastScanAt ? Date.parse(launch.lastScanAt) : null));
}
