import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { Heading, Note } from '../../components/theme/Typography';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Clashes } from '../../hooks/operations/filing/filingActions';
import type { OnClash } from '../../hooks/operations/transfer/rules/planTransfer';

interface Props {
  clashes: Clashes;
  onChoose(onClash: OnClash): void;
  onCancel(): void;
}

export function ClashSheet({ clashes, onChoose, onCancel }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const title = t('filing.clash.title', { count: clashes.count });
  const footer = (
    <>
      <Button label={t('filing.clash.keepBoth')} onPress={() => onChoose('keepBoth')} />
      <Button kind="tonal" label={t('sortThrough.skip')} onPress={() => onChoose('skip')} />
      <Button kind="text" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <Sheet label={title} onDismiss={onCancel}>
      <ScrollBody isInSheet footer={footer}>
        <Heading variant="titleLarge">{title}</Heading>
        <Note>{format.name(clashes.firstName) + (clashes.count > 1 ? ', …' : '')}</Note>
        <Note>{t('filing.clash.body')}</Note>
      </ScrollBody>
    </Sheet>
  );
}
