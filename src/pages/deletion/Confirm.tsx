import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/ScrollBody';
import { Heading } from '../../components/Typography';
import type { DeletionPlan } from '../../hooks/deletion/DeletionPlan';
import { useFormat } from '../../hooks/language/useFormat';
import { SheetList } from './SheetList';

interface Props {
  plan: DeletionPlan;
  onConfirm(): void;
  onCancel(): void;
}

export function Confirm({ plan, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const header = (
    <>
      <Heading variant="headlineSmall">
        {t('deletion.question', { count: plan.items.length, size: format.size(plan.bytes) })}
      </Heading>
      <Notice tone="error" text={t('deletion.permanent')} />
      {plan.onlyCopyCount > 0 && (
        <Notice tone="caution" text={t('deletion.onlyCopy', { count: plan.onlyCopyCount })} />
      )}
      {plan.cautions.map(({ caution, count }) => (
        <Notice key={caution} tone="caution" text={t(`caution.${caution}.sheet`, { count })} />
      ))}
      {plan.isLimited && <Notice text={t('deletion.limited')} />}
      <Heading variant="titleSmall">{t('deletion.listTitle')}</Heading>
    </>
  );
  return (
    <>
      <SheetList header={header} rows={plan.items} describe={item => ({ item })} />
      <Footer>
        <Button kind="text" label={t('common.cancel')} onPress={onCancel} />
        <Button
          kind="danger"
          icon="delete-forever-outline"
          label={t('deletion.confirm')}
          onPress={onConfirm}
        />
      </Footer>
    </>
  );
}
