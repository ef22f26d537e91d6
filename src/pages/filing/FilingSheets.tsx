import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useFiling, useFilingSheet } from '../../hooks/operations/filing/useFiling';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { Heading, Note } from '../../components/Typography';
import { MoreSheet } from './MoreSheet';
import { MoveCautions } from './MoveCautions';
import { NameSheet } from './NameSheet';
import { useLoad } from '../../hooks/operations/filing/useLoad';

function NeedsAllFiles({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  const { openSettings } = usePermissions();
  const footer = (
    <>
      <Button
        label={t('permissions.grantAllFiles')}
        onPress={() => {
          onClose();
          openSettings('allFiles');
        }}
      />
      <Button kind="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet label={t('files.unseen')} onDismiss={onClose}>
      <ScrollBody isInSheet footer={footer}>
        <Heading variant="titleLarge">{t('files.unseen')}</Heading>
        <Note>{t('filing.needsAllFiles')}</Note>
      </ScrollBody>
    </Sheet>
  );
}

/** "More", and the sheets that ask for a name. */
export function FilingSheets(): ReactElement | null {
  const sheet = useFilingSheet();
  const { closeSheet, rename, makeFolder } = useFiling();
  const hasAllFiles = usePermissions().access?.allFiles === true;
  const load = useLoad(sheet?.kind === 'rename' ? sheet.chosen : null);
  if (!sheet) return null;
  if (!hasAllFiles) return <NeedsAllFiles onClose={closeSheet} />;
  if (sheet.kind === 'newFolder') {
    const { parent } = sheet;
    return (
      <NameSheet
        naming={{ parent, oldName: null, isFolder: true }}
        onSubmit={name => makeFolder(parent, name)}
      />
    );
  }
  const { chosen } = sheet;
  const [[file], [folder]] = [chosen.files, chosen.folders];
  const parent = file?.folder ?? folder?.parent;
  if (sheet.kind === 'more' || !parent) return <MoreSheet chosen={chosen} />;
  return (
    <NameSheet
      naming={{ parent, oldName: (file ?? folder)?.name ?? '', isFolder: !file }}
      onSubmit={async name => {
        rename(chosen, name);
        return 'ok';
      }}
    >
      {load && <MoveCautions counts={{ ...load.counts, favourite: 0 }} />}
    </NameSheet>
  );
}
