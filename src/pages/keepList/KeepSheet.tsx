import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { layout } from '../../components/theme/layout';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { SavingNotices } from '../../components/status/SavingNotices';
import { ButtonRow, ScrollBody } from '../../components/screen/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { Heading, Note } from '../../components/theme/Typography';
import type { KeepChoice } from '../../hooks/keepList/rules/KeepChoice';
import { MAX_KEEP_ENTRIES } from '../../hooks/keepList/rules/KeepList';
import { useKeepSheet } from '../../hooks/keepList/useKeepList';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useSaving } from '../../hooks/saving/useSaving';

interface AskingProps {
  choices: KeepChoice[];
  onKeep(choice: KeepChoice): void;
  onCancel(): void;
}

function Asking({ choices, onKeep, onCancel }: AskingProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const [chosen, choose] = useState(choices[0]);
  function nameOf({ folders, files }: KeepChoice): string {
    const [file] = files;
    const names =
      folders.length > 5
        ? t('common.folders', { count: folders.length })
        : folders.map(format.folder).join(', ');
    return compact([
      file &&
        (files.length === 1
          ? format.name(file.name)
          : t('keepList.theseFiles', { count: files.length })),
      folders.length > 0 && t('keepList.everythingIn', { names }),
    ]).join('; ');
  }
  const buttons = (
    <ButtonRow>
      <Button kind="text" label={t('common.cancel')} onPress={onCancel} style={layout.grow} />
      <Button
        icon="pin"
        label={t('keepList.add')}
        onPress={() => chosen && onKeep(chosen)}
        style={layout.grow}
      />
    </ButtonRow>
  );
  return (
    <Sheet label={t('keepList.question')} onDismiss={onCancel}>
      <ScrollBody isInSheet footer={buttons}>
        <Heading variant="titleLarge">{t('keepList.question')}</Heading>
        <Note>{t('keepList.effect')}</Note>
        <View role="radiogroup" aria-label={t('keepList.question')}>
          {choices.map((choice, at) => (
            <ChoiceRow
              key={at}
              kind="radio"
              label={nameOf(choice)}
              isOn={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </View>
      </ScrollBody>
    </Sheet>
  );
}

/** Asks what to keep, or says why the Keep list stood in the way. */
export function KeepSheet(): ReactElement | null {
  const t = useTranslate();
  const { state, isInDoubt, keep, close } = useKeepSheet();
  const saving = useSaving();
  if (state.phase === 'asking')
    return <Asking choices={state.choices} onKeep={keep} onCancel={close} />;
  if (state.phase === 'unsaved')
    return <MessageSheet text={t('keepList.unsaved')} onClose={close} />;
  if (state.phase === 'tooMany') {
    return (
      <MessageSheet
        text={t('keepList.tooMany', {
          limit: MAX_KEEP_ENTRIES,
          count: state.wanted,
          room: state.room,
        })}
        onClose={close}
      />
    );
  }
  if (state.phase === 'closed') return null;
  return (
    <Sheet label={t('keepList.title')} onDismiss={close}>
      <ScrollBody isInSheet footer={<Button label={t('common.done')} onPress={close} />}>
        <Heading variant="titleLarge">
          {t(isInDoubt ? 'keepList.bulkRefused' : 'keepList.bulkAllowed')}
        </Heading>
        {isInDoubt && <Note>{t('keepList.inDoubt')}</Note>}
      </ScrollBody>
      <SavingNotices {...saving} />
    </Sheet>
  );
}
