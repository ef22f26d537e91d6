import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../src/components/controls/Button';
import { ScrollBody } from '../../src/components/screen/ScrollBody';
import { Sheet } from '../../src/components/sheets/Sheet';
import { ThemeProvider } from '../../src/components/theme/ThemeProvider';
import { Heading, Note, Text } from '../../src/components/theme/Typography';
import { visibleName } from '../../src/hooks/fileIndex/rules/names';
import { text } from './texts';

const METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Shows a dialog outside the app, as the system would, and resolves with its answer. */
function show<Answer>(render: (answer: (value: Answer) => void) => ReactElement): Promise<Answer> {
  const root = createRoot(document.createElement('div'));
  return new Promise<Answer>(resolve =>
    root.render(
      <SafeAreaProvider initialMetrics={METRICS}>
        <ThemeProvider>{render(resolve)}</ThemeProvider>
      </SafeAreaProvider>,
    ),
  ).finally(() => root.unmount());
}

/** Null when the dialog was dismissed without an answer. */
export function askSimulated(
  question: string,
  yes = text('allow'),
  no = text('deny'),
): Promise<boolean | null> {
  return show(answer => (
    <Sheet label={text('simulated')} onDismiss={() => answer(null)}>
      <ScrollBody
        isInSheet
        footer={
          <>
            {yes !== '' && <Button label={yes} onPress={() => answer(true)} />}
            <Button kind="tonal" label={no} onPress={() => answer(false)} />
          </>
        }
      >
        <Note variant="labelLarge">{text('simulated')}</Note>
        <Heading variant="headlineSmall">{question}</Heading>
      </ScrollBody>
    </Sheet>
  ));
}

/** Resolves to whether its action, if it has one, was taken. */
export const showSimulatedPage = (title: string, action = ''): Promise<boolean | null> =>
  askSimulated(title, action, text('close'));

interface ShareProps {
  title: string;
  report: string;
  onClose(): void;
}

function ShareSheet({ title, report, onClose }: ShareProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  const copy = (): Promise<void> =>
    navigator.clipboard.writeText(report).then(() => setIsCopied(true));
  return (
    <Sheet label={title} onDismiss={onClose}>
      <ScrollBody
        isInSheet
        footer={
          <>
            <Button
              icon={isCopied ? 'check' : 'content-copy'}
              label={text(isCopied ? 'copied' : 'copy')}
              onPress={copy}
            />
            <Button kind="text" label={text('close')} onPress={onClose} />
          </>
        }
      >
        <Note variant="labelLarge">{text('simulatedShare')}</Note>
        <Heading variant="headlineSmall">{title}</Heading>
        <Text selectable>{report}</Text>
      </ScrollBody>
    </Sheet>
  );
}

export function showSharedText(report: string): Promise<void> {
  return show<void>(close => <ShareSheet title={text('share')} report={report} onClose={close} />);
}

export function showSharedFiles(paths: string[], type: string): Promise<void> {
  const report = paths.map(visibleName).join('\n');
  return show<void>(close => (
    <ShareSheet title={text('sharedFiles', { type })} report={report} onClose={close} />
  ));
}
