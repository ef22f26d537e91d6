import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useFieldAlignment } from '../theme/Direction';
import { Icon } from '../theme/Icon';
import { IconButton } from './IconButton';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../theme/theme';

interface Props {
  label: string;
  text: string;
  isFocused?: boolean;
  onChange(text: string): void;
}

export function SearchField({ label, text, isFocused, onChange }: Props): ReactElement {
  const t = useTranslate();
  const { colors, fonts } = useAppTheme();
  const alignment = useFieldAlignment();
  return (
    <View style={[styles.search, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={onChange}
        autoFocus={isFocused}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fonts.bodyLarge, styles.input, alignment, { color: colors.onSurface }]}
      />
      {text !== '' && (
        <IconButton icon="close" label={t('list.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingStart: space.md,
    borderRadius: radius.lg,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
