import type { ReactElement } from 'react';
import { WithoutIndex } from '../../components/status/WithoutIndex';
import { useIndexStatus } from '../../hooks/presenting/useIndexStatus';

/** Apart from its page, so that progress redraws only this. */
export function AwaitingIndex(): ReactElement {
  return <WithoutIndex {...useIndexStatus()} />;
}
