import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { layout } from '../../../components/theme/layout';
import { Meter } from '../../../components/meters/Meter';
import { Notice } from '../../../components/status/Notice';
import { useHoldTapsOn } from '../../../components/controls/TapGuard';
import { Note } from '../../../components/theme/Typography';
import { useSimilarSearch } from '../../../hooks/similar/useSimilarPhotos';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useJobUnderWay } from '../../../hooks/work/useJob';

function Progress(): ReactElement {
  const t = useTranslate();
  const { found, stop } = useSimilarSearch();
  const { done = found?.checkedCount ?? 0, total = found?.candidateCount ?? 0 } =
    useJobUnderWay('similar')?.progress ?? {};
  return (
    <View style={layout.row}>
      <View style={[layout.fill, layout.tightStack]}>
        <Note>{total > 0 ? t('similar.progress', { done, total }) : t('job.stage.photos')}</Note>
        <Meter fraction={total > 0 ? done / total : 0} label={t('job.stage.photos')} />
      </View>
      <Button
        kind="text"
        label={t('operation.stop')}
        subject={t('category.similarPhoto.title')}
        onPress={stop}
      />
    </View>
  );
}

/** How far the search for similar photos is, with the button that starts or stops it. Nothing once it has ended. */
export function SearchStatus(): ReactElement | null {
  const t = useTranslate();
  const { phase, failureCause, start } = useSimilarSearch();
  useHoldTapsOn(phase === 'notStarted' || phase === 'stopped');
  if (phase === 'done') return null;
  if (phase === 'searching') return <Progress />;
  if (phase === 'needsScan') return <Note>{t('results.stopped')}</Note>;
  if (phase === 'failed') {
    const retry = <Button kind="text" label={t('common.tryAgain')} onPress={start} />;
    return (
      <Notice tone="error" text={t('similar.failed', { cause: failureCause })} action={retry} />
    );
  }
  return (
    <>
      {phase === 'stopped' && <Note>{t('similar.stopped')}</Note>}
      <Button
        kind="tonal"
        icon="image-search-outline"
        label={t(phase === 'stopped' ? 'similar.resume' : 'similar.start')}
        onPress={start}
      />
    </>
  );
}
