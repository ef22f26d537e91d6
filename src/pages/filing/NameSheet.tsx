import type { ParseKeys } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Outcome } from 'storage-module';
import { Button } from '../../components/controls/Button';
import { layout } from '../../components/theme/layout';
import { Notice } from '../../components/status/Notice';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { ButtonRow, ScrollBody } from '../../components/screen/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { TextField } from '../../components/controls/TextField';
import { Heading } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import {
  endingIn,
  problemOfName,
  questionOn,
  REFUSED_CHARACTERS,
  type NameProblem,
  type NameQuestion,
  type Naming,
} from '../../hooks/operations/filing/rules/nameRules';
import { useFiling } from '../../hooks/operations/filing/useFiling';
import type { FilesAndFolders } from '../../hooks/operations/transfer/rules/FilesAndFolders';
import { MAX_NAME_BYTES } from '../../hooks/operations/transfer/rules/nameParts';

interface Props {
  naming: Naming;
  /** What is being renamed. */
  what?: FilesAndFolders;
  onSubmit(name: string): Promise<Outcome>;
  children?: ReactNode;
}

const explain = (problem: NameProblem | null): ParseKeys | null =>
  problem && `filing.name.${problem}`;

/** Asks for a new name, or for the name of a new folder. */
export function NameSheet({ naming, what, onSubmit, children }: Props): ReactElement {
  const t = useTranslate();
  const { closeSheet, isNameTaken } = useFiling();
  const oldName = naming.oldName ?? '';
  const [text, setText] = useState(oldName);
  // The first key replaces the name, and leaves its ending.
  const [selection, setSelection] = useState<{ start: number; end: number } | undefined>({
    start: 0,
    end: oldName.length - (naming.isFolder ? 0 : endingIn(oldName).length),
  });
  const [error, setError] = useState<ParseKeys | null>(null);
  const [step, setStep] = useState<'typing' | NameQuestion | 'working' | 'leaving'>('typing');
  const name = text.trim();
  const title = t(naming.oldName === null ? 'filing.newFolder' : 'filing.rename');

  function change(typed: string): void {
    setText(typed);
    setSelection(undefined);
    setStep('typing');
    const problem = problemOfName(typed.trim(), naming);
    // A name is empty, or ends in a dot, on its way to being another.
    setError(problem === 'empty' || typed.endsWith('.') ? null : explain(problem));
  }

  async function submit(): Promise<void> {
    if (step === 'working') return;
    if (name === naming.oldName) return closeSheet();
    const question = step === 'typing' && questionOn(name, naming);
    setStep('working');
    const problem =
      problemOfName(name, naming) ?? ((await isNameTaken(name, naming, what)) ? 'taken' : null);
    if (!problem && question) return setStep(question);
    const outcome = problem ? null : await onSubmit(name);
    if (outcome === 'ok') return closeSheet();
    setError(outcome ? `outcome.${outcome}` : explain(problem));
    setStep('typing');
  }

  if (step === 'leaving') {
    return (
      <QuestionSheet
        title={t('settings.leave.title')}
        body={name}
        confirmLabel={t('settings.leave.discard')}
        cancelLabel={t('settings.leave.stay')}
        onConfirm={closeSheet}
        onCancel={() => setStep('typing')}
      />
    );
  }
  const isAsking = step !== 'typing' && step !== 'working';
  const action = naming.oldName === null ? 'filing.create' : 'filing.rename';
  const buttons = (
    <ButtonRow>
      <Button kind="text" label={t('common.cancel')} onPress={closeSheet} style={layout.grow} />
      <Button
        label={t(isAsking ? 'filing.useAnyway' : action)}
        disabled={step === 'working'}
        onPress={submit}
        style={layout.grow}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      label={isAsking ? t(`filing.question.${step}`) : title}
      onDismiss={name === oldName ? closeSheet : () => setStep('leaving')}
    >
      <ScrollBody isInSheet footer={buttons}>
        <Heading variant="titleLarge">{title}</Heading>
        <TextField
          autoFocus
          autoCorrect={false}
          aria-label={t('filing.name.label')}
          placeholder={t('filing.name.label')}
          value={text}
          selection={selection}
          error={error !== null}
          onChangeText={change}
          onSelectionChange={({ nativeEvent }) => selection && setSelection(nativeEvent.selection)}
          onSubmitEditing={() => isAsking || submit()}
        />
        {error !== null && (
          <Notice
            isCompact
            tone="error"
            text={t(error, { limit: MAX_NAME_BYTES, characters: REFUSED_CHARACTERS })}
          />
        )}
        {isAsking && <Notice isCompact tone="caution" text={t(`filing.question.${step}`)} />}
        {children}
      </ScrollBody>
    </Sheet>
  );
}
