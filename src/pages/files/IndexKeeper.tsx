import { useIsFocused } from '@react-navigation/native';
import { useIndexOnDemand } from '../../hooks/fileIndex/useIndex';

/** Builds the index while its page is in view. It draws nothing, so that the page is not drawn again when it is covered. */
export function IndexKeeper(): null {
  useIndexOnDemand(useIsFocused());
  return null;
}
