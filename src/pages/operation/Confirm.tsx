import compact from 'lodash/compact';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { cautionIcons } from '../../components/cautionIcons';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ButtonRow, Footer } from '../../components/ScrollBody';
import { space } from '../../components/theme';
import { Heading, Note } from '../../components/Typography';
import { useFormat } from '../../hooks/language/useFormat';
import { hasCaution, listCautions, type Caution } from '../../hooks/operations/rules/cautions';
import type { ConfirmedOperation } from '../../hooks/operations/rules/operations';
import type { Plan } from '../../hooks/operations/rules/Plan';
import { SheetList } from './SheetList';

interface Props {
  plan: Plan;
  onConfirm(name: ConfirmedOperation): void;
  onCancel(): void;
}

export function Confirm({ plan, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, onlyCopyCount, cautions } = plan;
  // A chip narrows what the sheet lists, never what it deletes.
  const [focus, setFocus] = useState<Plan['cautions'][number] | null>(null);
  const files = useMemo(
    () => (focus ? items.filter(item => hasCaution(item.cautions, focus.caution)) : items),
    [items, focus],
  );
  const short = (caution: Caution): string => t(`caution.${caution}.short`);
  const warning = [
    ...(onlyCopyCount > 0 ? [t('operation.onlyCopy', { count: onlyCopyCount })] : []),
    t('operation.permanent'),
  ];

  const binLeads = plan.bin === 'open' && onlyCopyCount > 0;
  const onKeepList = cautions.find(({ caution }) => caution === 'onKeepList');
  const header = (
    <>
      <View style={[layout.gutter, styles.lead]}>
        <Heading variant="titleLarge">
          {t('operation.question', { count: items.length, size: format.size(plan.bytes) })}
        </Heading>
        <Notice tone="error" text={warning.join(' ')} />
        {plan.origin !== 'bin' && (
          <Note variant="bodySmall">
            {compact([
              t(`operation.binNote.${plan.bin}`),
              !plan.index.access.allFiles && t('operation.limited'),
            ]).join(' ')}
          </Note>
        )}
      </View>
      {cautions.length > 0 && (
        <View style={styles.cautions}>
          {cautions.map(each => (
            <Chip
              key={each.caution}
              tone="caution"
              icon={cautionIcons[each.caution]}
              label={t('operation.cautionChip', {
                count: each.count,
                caution: short(each.caution),
              })}
              isOn={each === focus}
              onPress={() => setFocus(each === focus ? null : each)}
            />
          ))}
        </View>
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
        {onKeepList && (
          <Notice
            isCompact
            tone="caution"
            text={t('caution.onKeepList.sheet', { count: onKeepList.count })}
          />
        )}
        <ButtonRow>
          <Button kind="text" label={t('common.cancel')} onPress={onCancel} style={layout.grow} />
          <View style={styles.actions}>
            {plan.origin !== 'bin' && (
              <Button
                kind={binLeads ? 'filled' : 'tonal'}
                label={t('bin.moveTo')}
                disabled={plan.bin !== 'open'}
                onPress={() => onConfirm('bin')}
                style={layout.grow}
              />
            )}
            <Button
              kind={binLeads ? 'dangerTonal' : 'danger'}
              label={t('operation.confirm')}
              onPress={() => onConfirm('delete')}
              style={layout.grow}
            />
          </View>
        </ButtonRow>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  // They wrap as a pair, and keep their order whichever of them leads.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, flexGrow: 1, maxWidth: '100%' },
  lead: { gap: space.sm },
  cautions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
});
