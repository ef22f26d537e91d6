import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { ScrollBody } from '../screen/ScrollBody';
import { Sheet } from './Sheet';
import { Heading, Note } from '../theme/Typography';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that cannot be undone. */
export function QuestionSheet(props: Props): ReactElement {
  return (
    <Sheet label={props.title} onDismiss={props.onCancel}>
      <ScrollBody
        isInSheet
        footer={
          <>
            <Button kind="danger" label={props.confirmLabel} onPress={props.onConfirm} />
            <Button kind="text" label={props.cancelLabel} onPress={props.onCancel} />
          </>
        }
      >
        <Heading variant="headlineSmall">{props.title}</Heading>
        <Note>{props.body}</Note>
      </ScrollBody>
    </Sheet>
  );
}
