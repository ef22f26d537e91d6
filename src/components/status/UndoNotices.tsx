import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { UndoOffer } from '../../hooks/presenting/useUndoOffers';
import { Button } from '../controls/Button';
import { Notice } from './Notice';

export function UndoNotices({ offers }: { offers: readonly UndoOffer[] }): ReactElement {
  const t = useTranslate();
  return (
    <>
      {offers.map(({ id, result, names, undo }) => (
        <Notice
          key={id}
          title={result}
          text={names}
          action={<Button kind="text" icon="undo" label={t('bin.undo')} onPress={undo} />}
        />
      ))}
    </>
  );
}
