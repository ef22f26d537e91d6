import sumBy from 'lodash/sumBy';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { layout } from '../../components/theme/layout';
import { Notice } from '../../components/status/Notice';
import { RiskBadge } from '../../components/status/RiskBadge';
import { Screen } from '../../components/screen/Screen';
import { ButtonRow, ScrollBody } from '../../components/screen/ScrollBody';
import { Heading, Note, Text } from '../../components/theme/Typography';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import {
  indicatorOf,
  type Evidence,
  type Finding,
  type Indicator,
} from '../../hooks/safety/rules/Finding';
import { useDecisions, useSafety } from '../../hooks/safety/useSafety';
import { useLockHolder } from '../../hooks/work/useJob';

interface Props {
  fileId: number;
  onBack(): void;
}

function IndicatorCard({
  indicator,
  evidence,
}: {
  indicator: Indicator;
  evidence: readonly Evidence[];
}): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  return (
    <Card style={layout.tightStack}>
      <Heading>{t(`safety.indicator.${indicator}.title`)}</Heading>
      {evidence.map(({ type, content = 'unknown', names = [] }) => (
        <Text key={type} variant="bodyMedium">
          {t(`safety.evidence.${type}`, {
            content: t(`safety.content.${content}`),
            names: names.map(format.name).join(', '),
          })}
        </Text>
      ))}
      <Note>{t(`safety.indicator.${indicator}.why`)}</Note>
    </Card>
  );
}

function Details({
  finding,
  isAccepted,
  onBack,
}: {
  finding: Finding;
  isAccepted: boolean;
  onBack(): void;
}): ReactElement {
  const t = useTranslate();
  const { keep, undoKeep, remove } = useDecisions();
  const holder = useLockHolder();
  const { file, fileHash } = finding;
  const othersCount = sumBy(useSafety().results?.findings, other =>
    Number(other !== finding && fileHash !== null && other.fileHash === fileHash),
  );
  const { name, size, date, place } = usePresenter()(file);
  function decide(): void {
    if (fileHash !== null) (isAccepted ? undoKeep : keep)(fileHash);
    onBack();
  }
  const footer = (
    <>
      {holder && holder !== 'operation' && <Note variant="bodySmall">{t(`lock.${holder}`)}</Note>}
      {othersCount > 0 && (
        <Note variant="bodySmall">
          {t(isAccepted ? 'safety.undoCoversMore' : 'safety.keepCoversMore', {
            count: othersCount,
          })}
        </Note>
      )}
      <ButtonRow>
        <Button
          kind="tonal"
          label={t(isAccepted ? 'safety.undoKeep' : 'keepList.keep')}
          disabled={fileHash === null}
          onPress={decide}
          style={layout.grow}
        />
        <Button
          kind="danger"
          label={t('operation.confirm')}
          disabled={holder !== null}
          onPress={() => remove(file)}
          style={layout.grow}
        />
      </ButtonRow>
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <View style={layout.tightStack}>
        <RiskBadge level={finding.riskLevel} />
        <Heading variant="titleLarge">{name}</Heading>
        <Note>{[t(`safety.fileType.${finding.fileType}`), size, date, place].join(' · ')}</Note>
      </View>
      {finding.indicators.map(indicator => (
        <IndicatorCard
          key={indicator}
          indicator={indicator}
          evidence={finding.evidence.filter(each => indicatorOf(each) === indicator)}
        />
      ))}
      <Note>{t(fileHash === null ? 'safety.noHash' : 'safety.keepEffect')}</Note>
      {fileHash !== null && (
        <Note selectable variant="bodySmall">
          {t('safety.hash', { hash: fileHash })}
        </Note>
      )}
      <Notice isCompact text={t('safety.disclaimer')} />
    </ScrollBody>
  );
}

/** It never opens its file, and closes when that has gone. */
export function FindingPage({ fileId, onBack }: Props): ReactElement {
  const t = useTranslate();
  const { results, accepted } = useSafety();
  const finding = results?.findings.find(({ file }) => file.id === fileId);
  const isGone = !finding;
  useEffect(() => {
    if (isGone) onBack();
  }, [isGone, onBack]);
  return (
    <Screen title={t('safety.finding')} onBack={onBack}>
      {finding && (
        <Details finding={finding} isAccepted={accepted.includes(finding)} onBack={onBack} />
      )}
    </Screen>
  );
}
