import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { Skipped } from '../../../hooks/junk/rules/bulkRules';
import { useFormat } from '../../../hooks/language/useFormat';

interface Props {
  cautioned: Skipped['cautioned'];
  onPress(): void;
  subject?: string;
}

/** Selects what "Select all" leaves out, and names its count, size and cautions. */
export function CautionedButton({ cautioned, onPress, subject }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { count, bytes, cautions } = cautioned;
  if (count === 0) return null;
  const label = t('select.cautioned', {
    count,
    size: format.size(bytes),
    cautions: cautions.map(caution => t(`caution.${caution}.short`)).join(', '),
  });
  return (
    <Button kind="tonal" icon="alert-outline" label={label} subject={subject} onPress={onPress} />
  );
}
