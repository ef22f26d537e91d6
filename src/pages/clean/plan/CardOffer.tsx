import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/cards/Card';
import { InfoRow } from '../../../components/cards/InfoRow';
import { layout } from '../../../components/theme/layout';
import { ButtonRow } from '../../../components/screen/ScrollBody';
import { Line } from '../../../components/theme/Typography';
import { tallyOf } from '../../../hooks/fileIndex/rules/Tally';
import type { Scope } from '../../../hooks/files/rules/Scope';
import { useVideosForCard } from '../../../hooks/suggestions/useVideosForCard';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { filesAndFolders } from '../../../hooks/operations/transfer/rules/FilesAndFolders';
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
            pick({ name: 'move', what: filesAndFolders('clean', videos), prefix: `${card.root}/` })
          }
          style={layout.grow}
        />
      </ButtonRow>
    </Card>
  );
}
