import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { MessageSheet } from '../../components/MessageSheet';
import { Footer } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { Heading } from '../../components/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Chosen } from '../../hooks/operations/filing/rules/Chosen';
import { hasFixedName, isOpenFolder } from '../../hooks/operations/filing/rules/nameRules';
import { useFiling } from '../../hooks/operations/filing/useFiling';
import { useChosenTitle } from './useChosenTitle';

export function MoreSheet({ chosen }: { chosen: Chosen }): ReactElement {
  const t = useTranslate();
  const { pick, openSheet, closeSheet } = useFiling();
  const title = useChosenTitle(chosen);
  const { files, folders } = chosen;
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
          onPress={() => pick({ name: 'move', chosen, prefix: null })}
        />
        <ActionRow
          icon="content-copy"
          label={t('filing.copy.to')}
          onPress={() => pick({ name: 'copy', chosen, prefix: null })}
        />
        {files.length + folders.length === 1 && !folders.some(hasFixedName) && (
          <ActionRow
            icon="pencil-outline"
            label={t('filing.rename')}
            onPress={() => openSheet({ kind: 'rename', chosen })}
          />
        )}
      </ScrollView>
      <Footer>
        <Button kind="text" label={t('common.cancel')} onPress={closeSheet} />
      </Footer>
    </Sheet>
  );
}
