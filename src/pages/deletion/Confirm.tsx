import compact from 'lodash/compact';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { cautionIcons } from '../../components/cautionIcons';
import { Chip, ChipRow } from '../../components/Chip';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ButtonRow, Footer } from '../../components/ScrollBody';
import { space } from '../../components/theme';
import { Heading, Note } from '../../components/Typography';
import { hasCaution, listCautions, type Caution } from '../../hooks/deletion/rules/cautions';
import type { DeletionPlan } from '../../hooks/deletion/rules/DeletionPlan';
import { useFormat } from '../../hooks/language/useFormat';
import { SheetList } from './SheetList';

interface Props {
  plan: DeletionPlan;
  onConfirm(action: 'delete' | 'bin'): void;
  onCancel(): void;
}

export function Confirm({ plan, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, onlyCopyCount, cautions } = plan;
  // A chip narrows what the sheet lists, never what it deletes.
  const [focus, setFocus] = useState<DeletionPlan['cautions'][number] | null>(null);
  const files = useMemo(
    () => (focus ? items.filter(item => hasCaution(item.cautions, focus.caution)) : items),
    [items, focus],
  );
  const short = (caution: Caution): string => t(`caution.${caution}.short`);
  const warning = [
    ...(onlyCopyCount > 0 ? [t('deletion.onlyCopy', { count: onlyCopyCount })] : []),
    t('deletion.permanent'),
  ];

  const binLeads = plan.bin === 'open' && onlyCopyCount > 0;
  const remove = (
    <Button
      kind={binLeads ? 'dangerText' : 'danger'}
      label={t('deletion.confirm')}
      onPress={() => onConfirm('delete')}
      style={layout.grow}
    />
  );
  const toBin = plan.bin === 'open' && (
    <Button
      kind={binLeads ? 'filled' : 'text'}
      icon="delete-restore"
      label={t('bin.moveTo')}
      onPress={() => onConfirm('bin')}
      style={layout.grow}
    />
  );
  const header = (
    <>
      <View style={[layout.gutter, styles.lead]}>
        <Heading variant="titleLarge">
          {t('deletion.question', { count: items.length, size: format.size(plan.bytes) })}
        </Heading>
        <Notice tone="error" text={warning.join(' ')} />
        {plan.origin !== 'bin' && (
          <Note variant="bodySmall">
            {compact([
              t(`deletion.bin.${plan.bin}`),
              !plan.index.access.allFiles && t('deletion.limited'),
            ]).join(' ')}
          </Note>
        )}
      </View>
      {cautions.length > 0 && (
        <ChipRow>
          {cautions.map(each => (
            <Chip
              key={each.caution}
              tone="caution"
              icon={cautionIcons[each.caution]}
              label={t('deletion.cautionChip', { count: each.count, caution: short(each.caution) })}
              isOn={each === focus}
              onPress={() => setFocus(each === focus ? null : each)}
            />
          ))}
        </ChipRow>
      )}
      {focus && (
        <Note style={layout.gutter}>
          {t(`caution.${focus.caution}.sheet`, { count: focus.count })}
        </Note>
      )}
    </>
  );
  return (
    <>
      <SheetList
        header={header}
        files={files}
        remarkOn={item => listCautions(item.cautions).map(short).join(', ')}
      />
      <Footer>
        <ButtonRow>
          <Button kind="text" label={t('common.cancel')} onPress={onCancel} style={layout.grow} />
          {binLeads ? remove : toBin}
          {binLeads ? toBin : remove}
        </ButtonRow>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ lead: { gap: space.sm } });
