import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/theme/Icon';
import { layout } from '../../components/theme/layout';
import { space, TOUCH_TARGET } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Heading, Line, Note } from '../../components/theme/Typography';
import type { Source } from '../../hooks/fileIndex/rules/Source';
import type { Tally } from '../../hooks/fileIndex/rules/Tally';
import { useKnownIndex, useListed } from '../../hooks/fileIndex/useIndex';
import type { Scope } from '../../hooks/files/rules/Scope';
import { useWhatIsNew } from '../../hooks/files/useWhatIsNew';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';

const SOURCES_SHOWN = 3;

/** What has come since the last cleanup, by source. Without any access it does not show. */
export function NewCard({ onOpenList }: { onOpenList(scope: Scope): void }): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const index = useKnownIndex();
  const { isRefreshing, isLimited, failureCause } = useListed();
  const found = useWhatIsNew();
  if (!found || !index) {
    if (!isRefreshing && failureCause === null) return null;
    return (
      <Card>
        <Note>
          {failureCause === null ? t('files.listing') : `${t('files.failed')}: ${failureCause}`}
        </Note>
      </Card>
    );
  }
  const { sinceMs, isLastCleanup, sources } = found;
  const isWhole = index.status === 'done';
  function totalOf(tally: Tally): string {
    return isWhole
      ? format.tally(tally)
      : t('report.atLeast', { text: format.tally(tally, 'down') });
  }
  function line(title: string, tally: Tally, newIn: Source | null): ReactElement {
    return (
      <Touch
        key={newIn?.key ?? ''}
        role="button"
        label={`${title}, ${totalOf(tally)}`}
        onPress={() => onOpenList({ sinceMs, newIn })}
        style={[layout.row, styles.line]}
      >
        <View style={[layout.fill, layout.wrappingRow]}>
          <Line variant="bodyMedium" style={layout.shrink}>
            {title}
          </Line>
          <Line isNote style={layout.shrink}>
            {totalOf(tally)}
          </Line>
        </View>
        <Icon name="chevron-right" />
      </Touch>
    );
  }
  const headline =
    found.count === 0 ? t(isWhole ? 'whatIsNew.nothing' : 'results.nothingSeen') : totalOf(found);
  return (
    <Card style={[styles.card, found.count > 0 && styles.aboveLines]}>
      <Heading>{t(isLastCleanup ? 'whatIsNew.sinceCleanup' : 'whatIsNew.inWeek')}</Heading>
      <Note>{headline}</Note>
      {isLimited && <Note variant="bodySmall">{t('permissions.reach.limited')}</Note>}
      {failureCause !== null && <Note variant="bodySmall">{t('files.refreshFailed')}</Note>}
      {sources
        .slice(0, SOURCES_SHOWN)
        .map(total => line(format.source(total.source), total, total.source))}
      {sources.length > SOURCES_SHOWN && line(t('whatIsNew.files'), found, null)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  aboveLines: { paddingBottom: space.xs },
  line: { minHeight: TOUCH_TARGET },
});
