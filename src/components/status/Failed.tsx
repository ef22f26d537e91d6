import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Hero } from './Hero';
import { Notice } from './Notice';
import { ScrollBody } from '../screen/ScrollBody';

interface Props {
  title: string;
  body?: string;
  cause: string;
  /** The button that tries again. */
  action: ReactNode;
}

/** A screen whose work failed. */
export function Failed({ title, body, cause, action }: Props): ReactElement {
  const t = useTranslate();
  return (
    <ScrollBody footer={action}>
      <Hero icon="alert-circle-outline" tone="error" title={title} body={body} />
      <Notice tone="error" title={t('clean.failed.cause')} text={cause} />
    </ScrollBody>
  );
}
