import type { ReactElement } from 'react';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/controls/IconButton';
import { MoreButton } from '../../components/controls/MoreButton';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { TabSelection } from '../../hooks/selection/useTabSelection';
import type { Sharing } from '../../hooks/sharing/useSharing';
import { useViewer } from '../../hooks/viewer/useViewer';
import { useLockHolder } from '../../hooks/work/useJob';
import type { TabActions } from './useTabActions';

interface Props {
  selection: TabSelection;
  actions: TabActions;
  sharing: Sharing;
}

/** The viewer's actions while files are ticked. They take those files, and not the one on screen. */
export function TickedBar({
  selection,
  actions: { remove, restore, openMore },
  sharing,
}: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const {
    ticks,
    total: { count, bytes },
    selected,
  } = selection;
  const elsewhere = count - ticks.totalOf(useViewer().files).count;
  return (
    <SelectionBar
      count={count}
      size={format.size(bytes)}
      lockHolder={useLockHolder()}
      note={elsewhere > 0 ? t('viewer.ticked.elsewhere', { count: elsewhere }) : null}
      actionLabel={t('viewer.ticked.delete', { count })}
      onAction={() => remove(selected())}
      onClear={ticks.clear}
    >
      <IconButton
        icon="share-variant-outline"
        label={t('viewer.ticked.share', { count })}
        onPress={() => sharing.share(selected())}
      />
      {openMore && <MoreButton onPress={() => openMore(selected())} />}
      {restore && (
        <IconButton
          icon="restore"
          label={t('viewer.ticked.restore', { count })}
          onPress={() => restore(selected())}
        />
      )}
    </SelectionBar>
  );
}
