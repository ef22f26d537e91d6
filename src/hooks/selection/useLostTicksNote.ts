import { useTranslate } from '../language/useTranslate';
import { useAppSelector } from '../store/useStore';
import type { Tab } from './selectionReducer';

/** Says how many ticks a listing has taken away, if any. */
export function useLostTicksNote(tab: Tab): string | null {
  const t = useTranslate();
  const count = useAppSelector(({ lostTicks }) => lostTicks[tab]);
  return count > 0 ? t('select.lost', { count }) : null;
}
