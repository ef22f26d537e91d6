import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lookOf, type Look } from './categoryLooks';
import { InfoRow } from './InfoRow';
import { layout } from './layout';
import { MessageSheet } from './MessageSheet';
import { ResultHeading } from './ResultHeading';
import { Note } from './Typography';

interface Props {
  headline: string;
  counts: string;
  isClean: boolean;
  remark?: string | null;
  categories: { category: string; look: Look | null; title: string; total: string }[];
  hasShareFailed: boolean;
  dismissShareFailure(): void;
  /** What else there is to say, before the categories. */
  children?: ReactNode;
}

/** One cleanup's totals, right after it and later in History. */
export function ReportView(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <ResultHeading {...props} />
      {props.remark && <Note>{props.remark}</Note>}
      {props.children}
      {props.categories.map(({ category, look, title, total }) => (
        <InfoRow key={category} {...(look ?? lookOf(category))} title={title} body={total} />
      ))}
      {props.hasShareFailed && (
        <MessageSheet text={t('report.shareFailed')} onClose={props.dismissShareFailure} />
      )}
    </View>
  );
}
