import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../../components/controls/ActionRow';
import { Button } from '../../components/controls/Button';
import { layout } from '../../components/theme/layout';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { Footer } from '../../components/screen/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { Heading } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { FilesAndFolders } from '../../hooks/operations/transfer/rules/FilesAndFolders';
import { hasFixedName, isOpenFolder } from '../../hooks/operations/filing/rules/nameRules';
import { useFiling } from '../../hooks/operations/filing/useFiling';
import { useTitleOf } from './useTitleOf';

export function MoreSheet({ what }: { what: FilesAndFolders }): ReactElement {
  const t = useTranslate();
  const { pick, openSheet, closeSheet } = useFiling();
  const title = useTitleOf(what);
  const { files, folders } = what;
  if (folders.some(({ parent }) => !parent))
    return <MessageSheet text={t('filing.notVolumes')} onClose={closeSheet} />;
  if (![...new Set(files.map(file => file.folder)), ...folders].every(isOpenFolder))
    return <MessageSheet text={t('filing.notBinned')} onClose={closeSheet} />;
  return (
    <Sheet label={t('filing.more')} onDismiss={closeSheet}>
      <ScrollView tabIndex={0} style={layout.snug}>
        <Heading numberOfLines={3} style={layout.gutter}>
          {title}
        </Heading>
        <ActionRow
          icon="folder-move-outline"
          label={t('filing.move.to')}
          onPress={() => pick({ name: 'move', what, prefix: null })}
        />
        <ActionRow
          icon="content-copy"
          label={t('filing.copy.to')}
          onPress={() => pick({ name: 'copy', what, prefix: null })}
        />
        {files.length + folders.length === 1 && !folders.some(hasFixedName) && (
          <ActionRow
            icon="pencil-outline"
            label={t('filing.rename')}
            onPress={() => openSheet({ kind: 'rename', what })}
          />
        )}
      </ScrollView>
      <Footer>
        <Button kind="text" label={t('common.cancel')} onPress={closeSheet} />
      </Footer>
    </Sheet>
  );
}
