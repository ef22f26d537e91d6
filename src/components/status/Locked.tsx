import type { ReactElement, ReactNode } from 'react';
import { Hero } from './Hero';
import { ScrollBody } from '../screen/ScrollBody';

interface Props {
  title: string;
  body: string;
  /** The buttons that ask for the access. */
  children: ReactNode;
}

/** A page that cannot show its files without more access. */
export function Locked({ title, body, children }: Props): ReactElement {
  return (
    <ScrollBody footer={children}>
      <Hero icon="folder-lock-outline" tone="caution" title={title} body={body} />
    </ScrollBody>
  );
}
