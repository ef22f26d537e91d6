import type { ReactElement } from 'react';
import type { Lending } from '../hooks/fileIndex/useLending';
import { MessageSheet } from './MessageSheet';

export function LendingFailure({ lending }: { lending: Lending }): ReactElement | null {
  return lending.failure === null ? null : (
    <MessageSheet text={lending.failure} onClose={lending.dismissFailure} />
  );
}
