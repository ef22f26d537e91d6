import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { Icon } from '../../components/theme/Icon';
import { IndexNotices } from '../../components/status/IndexNotices';
import { layout } from '../../components/theme/layout';
import { Live } from '../../components/status/Live';
import { LongList } from '../../components/screen/LongList';
import { RiskBadge } from '../../components/status/RiskBadge';
import { SavingNotices } from '../../components/status/SavingNotices';
import { radius, space, useAppTheme } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Heading, Line, Note } from '../../components/theme/Typography';
import type { Scope } from '../../hooks/files/rules/Scope';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import type { Finding } from '../../hooks/safety/rules/Finding';
import type { ReviewResults } from '../../hooks/safety/runReview';
import { useSafety } from '../../hooks/safety/useSafety';
import { useSaving } from '../../hooks/saving/useSaving';
import { AccessNotice } from './AccessNotice';
import { Coverage } from './Coverage';

export interface SafetyLinks {
  onOpenFinding(fileId: number): void;
  onOpenList(scope: Scope): void;
}

interface Props extends SafetyLinks {
  results: ReviewResults;
}

function FindingRow({ finding, onPress }: { finding: Finding; onPress(): void }): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { name, size, place } = usePresenter()(finding.file);
  const indicators = finding.indicators
    .map(each => t(`safety.indicator.${each}.title`))
    .join(' · ');
  const label = [t(`safety.risk.${finding.riskLevel}`), name, indicators, size, place].join(', ');
  return (
    <Touch
      role="button"
      label={label}
      onPress={onPress}
      style={[layout.row, styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={[layout.fill, layout.tightStack]}>
        <RiskBadge level={finding.riskLevel} />
        <Line variant="titleSmall">{name}</Line>
        <Line>{indicators}</Line>
        <Line isNote numberOfLines={1} ellipsizeMode="middle">{`${size} · ${place}`}</Line>
      </View>
      <Icon name="chevron-right" />
    </Touch>
  );
}

export function FindingList({ results, onOpenFinding, onOpenList }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { pending, accepted, isCatchingUp } = useSafety();
  const [showsAccepted, setShowsAccepted] = useState(false);
  const shown = showsAccepted ? accepted : pending;
  const notChecked = sumBy(Object.values(results.unchecked), 'length');
  const counts = compact([
    t('clean.filesChecked', { count: results.filesChecked }),
    notChecked > 0 && t('safety.notCheckedCount', { count: notChecked }),
    format.dateTime(results.index.listedAtMs),
  ]);
  const noFindings =
    results.filesChecked === 0 && !results.hadFindings
      ? 'results.nothingChecked'
      : accepted.length > 0
        ? 'safety.noOthers'
        : results.hadFindings
          ? 'safety.noneLeft'
          : 'safety.none';
  const header = (
    <View style={[layout.gutter, styles.header]}>
      <Live>
        <Heading variant="titleLarge">
          {showsAccepted
            ? t('safety.keptCount', { count: accepted.length })
            : pending.length > 0
              ? t('safety.count', { count: pending.length })
              : t(isCatchingUp ? 'results.catchingUp' : noFindings)}
        </Heading>
        <Note>
          {isCatchingUp && shown.length > 0 ? t('results.catchingUp') : counts.join(' · ')}
        </Note>
      </Live>
      <IndexNotices {...results.index} status={results.status} />
      <AccessNotice reviewed={results.index.access} />
      <ChoiceRow
        kind="switch"
        label={t('safety.showKept', { count: accepted.length })}
        isOn={showsAccepted}
        onPress={() => setShowsAccepted(!showsAccepted)}
      />
      {showsAccepted && <Note>{t(accepted.length > 0 ? 'safety.keptHint' : 'safety.noKept')}</Note>}
    </View>
  );
  return (
    <>
      <SavingNotices {...useSaving()} />
      <LongList
        entries={shown}
        header={header}
        footer={<Coverage results={results} onOpenList={onOpenList} />}
        render={finding => (
          <FindingRow finding={finding} onPress={() => onOpenFinding(finding.file.id)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  row: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
  },
});
