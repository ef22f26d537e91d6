import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { layout } from '../../../components/layout';
import { ButtonRow } from '../../../components/ScrollBody';
import { Line } from '../../../components/Typography';
import { tallyOf } from '../../../hooks/fileIndex/rules/Tally';
import type { Scope } from '../../../hooks/files/rules/Scope';
import { useVideosForCard } from '../../../hooks/suggestions/useVideosForCard';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { chosenOf } from '../../../hooks/operations/filing/rules/Chosen';
import { useFiling } from '../../../hooks/operations/filing/useFiling';

/** The one way to gain room that loses nothing. */
export function CardOffer({ onOpenList }: { onOpenList(scope: Scope): void }): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const { pick } = useFiling();
  const offer = useVideosForCard();
  if (!offer) return null;
  const { card, videos } = offer;
  return (
    <Card>
      <InfoRow icon="sd" title={t('forCard.title')} body={format.tally(tallyOf(videos))} />
      <Line variant="bodyMedium">{t('forCard.body')}</Line>
      <ButtonRow>
        <Button
          kind="text"
          label={t('dashboard.seeFiles')}
          onPress={() => onOpenList({ ids: videos.map(({ id }) => id), about: 'forCard' })}
        />
        <Button
          kind="tonal"
          label={t('forCard.move', { volume: format.volume(card) })}
          onPress={() =>
            pick({ name: 'move', chosen: chosenOf('clean', videos), prefix: `${card.root}/` })
          }
          style={layout.grow}
        />
      </ButtonRow>
    </Card>
  );
}
