import moment from 'moment';
import { useServices } from '../store/useStore';

/** Calendar days in the phone's time zone: 0 for today, and less where the clock was set back. */
export function useDaysAgo(): (ms: number) => number {
  const { now } = useServices();
  return ms => moment(now()).startOf('day').diff(moment(ms).startOf('day'), 'days');
}
