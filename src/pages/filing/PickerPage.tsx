import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../components/controls/ActionRow';
import { Button } from '../../components/controls/Button';
import { Chip, ChipRow } from '../../components/controls/Chip';
import { Icon } from '../../components/theme/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { layout } from '../../components/theme/layout';
import { Live } from '../../components/status/Live';
import { LongList } from '../../components/screen/LongList';
import { Screen } from '../../components/screen/Screen';
import { ButtonRow, Footer } from '../../components/screen/ScrollBody';
import { useHoldTapsOn } from '../../components/controls/TapGuard';
import { Heading, Note } from '../../components/theme/Typography';
import { WithoutIndex } from '../../components/status/WithoutIndex';
import { MAX_FOLDER_DEPTH } from '../../hooks/fileIndex/rules/Folder';
import { firstTwo } from '../../hooks/language/rules/firstTwo';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Clashes } from '../../hooks/operations/filing/filingActions';
import { useFiling, useIsPicking } from '../../hooks/operations/filing/useFiling';
import { usePicker, type Picker } from '../../hooks/operations/filing/usePicker';
import { useIndexStatus } from '../../hooks/presenting/useIndexStatus';
import { ClashSheet } from './ClashSheet';
import { CompanionSwitch } from './CompanionSwitch';
import { MoveCautions } from './MoveCautions';
import { useTitleOf } from './useTitleOf';

function Header({ picker }: { picker: Picker }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { what, contents, folder, roots, recentPlaces, freeBytes, enter } = picker;
  const title = useTitleOf(what);
  const showsPlaces = !folder.parent && recentPlaces.length > 0;
  const changesVolume = contents.items.some(item => item.folder.volume.root !== folder.volume.root);
  const counts = { ...contents.counts, favourite: changesVolume ? contents.counts.favourite : 0 };
  return (
    <View style={layout.tightStack}>
      <View style={[layout.gutter, layout.tightStack]}>
        <Note>{`${title} · ${format.size(contents.total.bytes)}`}</Note>
        {!picker.keepsSource && <MoveCautions counts={counts} />}
        <CompanionSwitch
          companions={contents.companions}
          isOn={what.takesCompanions}
          onChange={picker.takeCompanions}
        />
      </View>
      {showsPlaces && (
        <View>
          <Heading variant="titleSmall" style={layout.gutter}>
            {t('filing.recent')}
          </Heading>
          {recentPlaces.map(place => (
            <ActionRow
              key={place.id}
              icon="history"
              label={format.folder(place)}
              onPress={() => enter(place)}
            />
          ))}
        </View>
      )}
      {roots.length > 1 && (
        <ChipRow>
          {roots.map(root => (
            <Chip
              key={root.id}
              icon={root.volume.isPrimary ? 'cellphone' : 'sd'}
              label={format.volume(root.volume)}
              isOn={root.volume.root === folder.volume.root}
              onPress={() => enter(root)}
            />
          ))}
        </ChipRow>
      )}
      <Live style={[layout.gutter, layout.wrappingRow]}>
        <Heading style={layout.shrink}>{format.folder(folder)}</Heading>
        {freeBytes !== null && <Note>{t('dashboard.free', { size: format.free(freeBytes) })}</Note>}
      </Live>
    </View>
  );
}

function Picking({ picker, onCancel }: { picker: Picker; onCancel(): void }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { openSheet } = useFiling();
  const [clashes, setClashes] = useState<Clashes | null>(null);
  const { name, folder, subfolders, problem, mergingNames, enter, start } = picker;
  const { parent } = folder;
  usePreventRemove(parent !== null, () => parent && enter(parent));
  useHoldTapsOn(folder.prefix);
  const sizes = problem?.reason === 'noRoom' && {
    needed: format.size(problem.neededBytes),
    free: format.free(problem.freeBytes),
  };
  return (
    <Screen
      title={t(`filing.${name}.to`)}
      onBack={parent ? () => enter(parent) : onCancel}
      actions={
        <IconButton
          icon="folder-plus-outline"
          label={t('filing.newFolder')}
          onPress={() => openSheet({ kind: 'newFolder', parent: folder })}
        />
      }
    >
      <LongList
        entries={subfolders}
        resetKey={folder.prefix}
        header={<Header picker={picker} />}
        render={each => (
          <ActionRow
            icon="folder-outline"
            label={format.name(each.name)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => enter(each)}
          />
        )}
        footer={
          subfolders.length === 0 ? (
            <Note style={layout.gutter}>{t('filing.noFolders')}</Note>
          ) : undefined
        }
      />
      <Footer>
        {problem && (
          <Note variant="bodySmall">
            {t(`filing.problem.${problem.reason}`, { ...sizes, limit: MAX_FOLDER_DEPTH })}
          </Note>
        )}
        {!problem && mergingNames.length > 0 && (
          <Note variant="bodySmall">
            {t('filing.merges', { names: firstTwo(mergingNames, format.name) })}
          </Note>
        )}
        <ButtonRow>
          <Button kind="text" label={t('common.cancel')} onPress={onCancel} style={layout.grow} />
          <Button
            label={t(`filing.${name}.here`)}
            disabled={problem !== null}
            onPress={() => start().then(setClashes)}
            style={layout.grow}
          />
        </ButtonRow>
      </Footer>
      {clashes && (
        <ClashSheet clashes={clashes} onChoose={start} onCancel={() => setClashes(null)} />
      )}
    </Screen>
  );
}

/** Where to move or copy to. It closes as the operation starts. */
export function PickerPage({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  const picker = usePicker();
  const isPicking = useIsPicking();
  const { pick } = useFiling();
  const status = useIndexStatus();
  useEffect(() => {
    if (!isPicking) onClose();
  }, [isPicking, onClose]);
  if (picker) return <Picking picker={picker} onCancel={() => pick(null)} />;
  return (
    <Screen title={t('files.title')} onBack={onClose}>
      {isPicking && <WithoutIndex {...status} />}
    </Screen>
  );
}
