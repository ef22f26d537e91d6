import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Button } from '../controls/Button';
import { space } from '../theme/theme';
import { Note } from '../theme/Typography';

interface Props {
  /** Why it would take nothing. */
  obstacle: string | null;
  disabled?: boolean;
  subject?: string;
  onPress(): void;
}

/** For a wrapping row, in which the obstacle gets a line of its own. */
export function SelectAll({ obstacle, disabled, ...button }: Props): ReactElement {
  const t = useTranslate();
  return (
    <>
      <Button
        kind="text"
        label={t('select.all')}
        disabled={disabled || obstacle !== null}
        {...button}
      />
      {obstacle !== null && (
        <Note variant="bodySmall" style={styles.obstacle}>
          {obstacle}
        </Note>
      )}
    </>
  );
}

const styles = StyleSheet.create({ obstacle: { width: '100%', paddingBottom: space.sm } });
