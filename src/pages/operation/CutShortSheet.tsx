import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { Heading, Note } from '../../components/theme/Typography';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useSettled } from '../../hooks/operations/notes/useSettled';
import { hasSheet, OPERATIONS } from '../../hooks/operations/rules/operationTable';

/** Says what went where in an operation that a kill or a pulled card cut short, and offers to go on. */
export function CutShortSheet(): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const settled = useSettled();
  const name = settled?.note.name;
  if (!settled || !name || !hasSheet(name)) return null;
  const { note, doneCount, leftCount, bothCount, destination, goOn, close } = settled;
  const title = t(`${OPERATIONS[name].words}.cutShort`);
  const lines = compact([
    !note.files && t('cutShort.unknown'),
    doneCount > 0 &&
      (destination
        ? t('cutShort.arrived', { count: doneCount, target: format.folder(destination) })
        : t('cutShort.done', { count: doneCount })),
    bothCount > 0 && t('cutShort.inBoth', { count: bothCount }),
    leftCount > 0 && t('cutShort.left', { count: leftCount }),
  ]);
  const footer = (
    <>
      {goOn && <Button label={t('cutShort.goOn')} onPress={goOn} />}
      <Button
        kind={goOn ? 'text' : 'filled'}
        label={t(goOn ? 'cutShort.leave' : 'common.done')}
        onPress={close}
      />
    </>
  );
  return (
    <Sheet label={title} onDismiss={close}>
      <ScrollBody isInSheet footer={footer}>
        <Heading variant="titleLarge">{title}</Heading>
        {lines.map(line => (
          <Note key={line}>{line}</Note>
        ))}
      </ScrollBody>
    </Sheet>
  );
}
