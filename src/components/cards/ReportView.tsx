import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { ReportLine } from '../../hooks/presenting/useReport';
import { lookOf } from '../theme/categoryLooks';
import { InfoRow } from './InfoRow';
import { layout } from '../theme/layout';
import { MessageSheet } from '../sheets/MessageSheet';
import { ResultHeading } from './ResultHeading';
import { Heading, Note } from '../theme/Typography';

interface Props {
  headline: string;
  counts: string;
  isClean: boolean;
  remark?: string | null;
  reasons: ReportLine[];
  sources: ReportLine[];
  hasShareFailed: boolean;
  dismissShareFailure(): void;
  /** What else there is to say, before the lines. */
  children?: ReactNode;
}

/** One cleanup's totals, right after it and later in History. */
export function ReportView(props: Props): ReactElement {
  const t = useTranslate();
  return (
    <View style={layout.stack}>
      <ResultHeading {...props} />
      {props.remark && <Note>{props.remark}</Note>}
      {props.children}
      {props.reasons.map(({ key, look, title, total }) => (
        <InfoRow key={key} {...(look ?? lookOf(key))} title={title} body={total} />
      ))}
      {props.sources.length > 0 && (
        <View style={layout.tightStack}>
          <Heading variant="titleSmall">{t('report.sources')}</Heading>
          {props.sources.map(({ key, title, total }) => (
            <View key={key} accessible style={layout.wrappingRow}>
              <Note style={layout.shrink}>{title}</Note>
              <Note style={layout.shrink}>{total}</Note>
            </View>
          ))}
        </View>
      )}
      {props.hasShareFailed && (
        <MessageSheet text={t('report.shareFailed')} onClose={props.dismissShareFailure} />
      )}
    </View>
  );
}
