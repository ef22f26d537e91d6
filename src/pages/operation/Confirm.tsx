import compact from 'lodash/compact';
import partition from 'lodash/partition';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { layout } from '../../components/theme/layout';
import { Notice } from '../../components/status/Notice';
import { ButtonRow, Footer } from '../../components/screen/ScrollBody';
import { useHoldTapsOn } from '../../components/controls/TapGuard';
import { space } from '../../components/theme/theme';
import { Heading, Note } from '../../components/theme/Typography';
import { isBinned, ownNameOf } from '../../hooks/fileIndex/rules/binPlace';
import { firstTwo } from '../../hooks/language/rules/firstTwo';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { hasCaution, listCautions, type Caution } from '../../hooks/operations/rules/cautions';
import type { ConfirmedOperation } from '../../hooks/operations/rules/operationTable';
import type { Plan } from '../../hooks/operations/rules/Plan';
import { isOfPart, sheetLines } from '../../hooks/operations/rules/sheetLines';
import { useSliced } from '../../hooks/work/useSliced';
import { CautionChips, type CountedCaution } from './CautionChips';
import { SheetList } from './SheetList';

interface Props {
  plan: Plan;
  onConfirm(name: ConfirmedOperation): void;
  onCancel(): void;
}

/** Both actions are equally wide, so that neither moves with the size that it names. */
const ACTION_WIDTH = 140;

/** So few are quicker to read than to open. */
const FEW_FILES = 4;

const NO_LINES_YET = { lines: [], startsOpen: false };

/** A suggestion's card has said these already, so below a list of suggestions they come last. */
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
  const t = useTranslate();
  const format = useFormat();
  const { items, onlyCopyCount, cautions, leftOut } = plan;
  // A file that is left out adds a line, which moves the buttons.
  useHoldTapsOn(plan);
  // A chip narrows what the sheet lists, never what it deletes.
  const [focus, setFocus] = useState<CountedCaution | null>(null);
  const listed = useSliced(
    useCallback(
      function* () {
        const files = focus
          ? items.filter(item => hasCaution(item.cautions, focus.caution))
          : items;
        return {
          lines: yield* sheetLines(files, plan),
          startsOpen: focus !== null || items.length <= FEW_FILES,
        };
      },
      [items, focus, plan],
    ),
  );
  const { lines, startsOpen } = listed.value ?? NO_LINES_YET;
  const [below, above] = partition(
    cautions,
    ({ caution }) => !startsOpen && USUAL.includes(caution) && lines.every(isOfPart),
  );
  const action = { flexGrow: 1, flexBasis: ACTION_WIDTH * useWindowDimensions().fontScale };
  const nameOf = (caution: Caution): string => t(`caution.${caution}.row`);
  const binLeads = plan.bin === 'open' && onlyCopyCount > 0;
  const onKeepList = cautions.find(({ caution }) => caution === 'onKeepList');
  // Nothing else on the way here has said that a binned file is kept.
  const keptNames = useMemo(() => {
    const kept = onKeepList
      ? items.filter(item => isBinned(item) && hasCaution(item.cautions, 'onKeepList'))
      : [];
    return firstTwo(kept, item => format.name(ownNameOf(item)));
  }, [items, onKeepList, format]);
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
        {leftOut.withEvidence > 0 && (
          <Notice text={t('operation.leftOut.withEvidence', { count: leftOut.withEvidence })} />
        )}
        {leftOut.favourites > 0 && (
          <Notice text={t('operation.leftOut.favourites', { count: leftOut.favourites })} />
        )}
        {plan.unshownCount > 0 && (
          <Notice tone="caution" text={t('bin.takesMore', { count: plan.unshownCount })} />
        )}
        {onlyCopyCount > 0 && (
          <Notice tone="error" text={t('operation.onlyCopy', { count: onlyCopyCount })} />
        )}
        {notes.length > 0 && <Note variant="bodySmall">{notes.join(' ')}</Note>}
      </View>
      <CautionChips cautions={above} focus={focus} onFocus={setFocus} />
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
        lines={lines}
        startsOpen={startsOpen}
        footer={<CautionChips cautions={below} focus={focus} onFocus={setFocus} />}
        remarkOn={item => listCautions(item.cautions).map(nameOf).join(', ')}
      />
      <Footer>
        {onKeepList && (
          <Notice
            isCompact
            tone="caution"
            text={compact([
              t('caution.onKeepList.sheet', { count: onKeepList.count }),
              keptNames,
            ]).join(' ')}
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
              style={action}
            />
          )}
          <Button
            kind={binLeads ? 'dangerTonal' : 'danger'}
            label={t('operation.confirm')}
            effect={t('operation.delete.effect', { size: format.size(plan.bytes) })}
            disabled={items.length === 0}
            onPress={() => onConfirm('delete')}
            style={action}
          />
        </ButtonRow>
        <View style={styles.last}>
          <Button kind="text" label={t('common.cancel')} onPress={onCancel} />
          <View style={styles.permanent}>
            <Note variant="bodySmall">{t('operation.permanent')}</Note>
          </View>
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.sm },
  // Where they do not fit side by side, the note stays directly below the action that it is about.
  last: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-end',
    marginVertical: -space.xs,
  },
  permanent: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', paddingEnd: space.md },
});
