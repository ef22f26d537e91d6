import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useFiling, useFilingSheet } from '../../hooks/operations/filing/useFiling';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { Button } from '../../components/controls/Button';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { Heading, Note } from '../../components/theme/Typography';
import { CompanionSwitch } from './CompanionSwitch';
import { MoreSheet } from './MoreSheet';
import { MoveCautions } from './MoveCautions';
import { NameSheet } from './NameSheet';
import { useTransferContents } from '../../hooks/operations/filing/useTransferContents';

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
  const { openSheet, closeSheet, rename, makeFolder } = useFiling();
  const hasAllFiles = usePermissions().access?.allFiles === true;
  const contents = useTransferContents(sheet?.kind === 'rename' ? sheet.what : null);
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
  const { what } = sheet;
  const [[file], [folder]] = [what.files, what.folders];
  const parent = file?.folder ?? folder?.parent;
  if (sheet.kind === 'more' || !parent) return <MoreSheet what={what} />;
  return (
    <NameSheet
      naming={{ parent, oldName: (file ?? folder)?.name ?? '', isFolder: !file }}
      what={what}
      onSubmit={async name => {
        rename(what, name);
        return 'ok';
      }}
    >
      {contents && <MoveCautions counts={{ ...contents.counts, favourite: 0 }} />}
      <CompanionSwitch
        companions={contents?.companions ?? []}
        isOn={what.takesCompanions}
        onChange={takesCompanions => openSheet({ ...sheet, what: { ...what, takesCompanions } })}
      />
    </NameSheet>
  );
}
