import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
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

/** So few are quicker to read than to open. */
const FEW_FILES = 4;

/** The sheet or a card says these anyway, so their chips come last, where they may be out of view. */
const USUAL: Caution[] = [
  'backup',
  'inSet',
  'filed',
  'restorable',
  'similar',
  'appOwned',
  'personal',
];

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
  const binLeads = plan.bin === 'open' && onlyCopyCount > 0;
  const onKeepList = cautions.find(({ caution }) => caution === 'onKeepList');
  const offersBin = plan.bin !== 'holdsAll';
  const notes = compact([
    plan.bin === 'needsAllFiles' && t('operation.binNeedsAllFiles'),
    offersBin && plan.binnedCount > 0 && t('operation.someBinned', { count: plan.binnedCount }),
    !plan.index.access.allFiles && t('operation.limited'),
  ]);
  const header = (
    <>
      <View style={[layout.gutter, styles.lead]}>
        <Heading variant="titleLarge">
          {t('operation.question', { count: items.length, size: format.size(plan.bytes) })}
        </Heading>
        {onlyCopyCount > 0 && (
          <Notice tone="error" text={t('operation.onlyCopy', { count: onlyCopyCount })} />
        )}
        {notes.length > 0 && <Note variant="bodySmall">{notes.join(' ')}</Note>}
      </View>
      {cautions.length > 0 && (
        <ChipRow>
          {sortBy(cautions, ({ caution }) => USUAL.indexOf(caution)).map(each => (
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
        parts={plan.parts}
        startsOpen={focus !== null || files.length <= FEW_FILES}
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
          {offersBin && (
            <Button
              kind={binLeads ? 'filled' : 'tonal'}
              label={t('bin.moveTo')}
              effect={t('operation.bin.effect')}
              disabled={plan.bin !== 'open'}
              onPress={() => onConfirm('bin')}
              style={layout.grow}
            />
          )}
          <Button
            kind={binLeads ? 'dangerTonal' : 'danger'}
            label={t('operation.confirm')}
            effect={t('operation.delete.effect', { size: format.size(plan.bytes) })}
            onPress={() => onConfirm('delete')}
            style={layout.grow}
          />
        </ButtonRow>
        <View style={styles.last}>
          <Button kind="text" label={t('common.cancel')} onPress={onCancel} />
          <Note variant="bodySmall" style={styles.permanent}>
            {t('operation.permanent')}
          </Note>
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  last: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    marginVertical: -space.xs,
  },
  permanent: { flexShrink: 1, textAlign: 'right', paddingEnd: space.md },
  lead: { gap: space.sm },
});
