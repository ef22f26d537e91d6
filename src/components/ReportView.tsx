import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { categoryLooks } from './categoryLooks';
import { Hero } from './Hero';
import { InfoRow } from './InfoRow';
import { MessageSheet } from './MessageSheet';

interface Props {
  headline: string;
  counts: string;
  isClean: boolean;
  categories: { category: keyof typeof categoryLooks; title: string; total: string }[];
  hasShareFailed: boolean;
  dismissShareFailure(): void;
}

/** One cleanup's totals, right after it and later in History. */
export function ReportView(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Hero
        icon={props.isClean ? 'check' : 'alert-outline'}
        tone={props.isClean ? 'primary' : 'caution'}
        title={props.headline}
        body={props.counts}
      />
      {props.categories.length > 0 && (
        <Card>
          {props.categories.map(({ category, title, total }) => (
            <InfoRow key={category} {...categoryLooks[category]} title={title} body={total} />
          ))}
        </Card>
      )}
      {props.hasShareFailed && (
        <MessageSheet text={t('report.shareFailed')} onClose={props.dismissShareFailure} />
      )}
    </View>
  );
}
