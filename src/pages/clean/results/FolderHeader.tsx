import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { space, useAppTheme } from '../../../components/theme';
import { Line, Note } from '../../../components/Typography';
import { totalOf, type Section } from '../../../hooks/junk/rules/Findings';
import { skippedIn } from '../../../hooks/junk/rules/bulkRules';
import { useReview, useSelectedTotal } from '../../../hooks/junk/useReview';
import { useFormat } from '../../../hooks/language/useFormat';
import { CautionedButton } from './CautionedButton';
import { Disclosure, type DisclosureState } from './Disclosure';

interface ActionsProps {
  section: Section;
  name: string;
  selectedCount: number;
}

function FolderActions({ section, name, selectedCount }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const bulk = useReview([section]);
  const { cautioned } = useMemo(() => skippedIn([section]), [section]);
  return (
    <View style={styles.actions}>
      <CautionedButton cautioned={cautioned} onPress={bulk.selectCautioned} subject={name} />
      {/* Always there: if it came with the first tick, the rows would move under the finger. */}
      <Button
        kind="text"
        label={t('select.clearFolder')}
        subject={name}
        disabled={selectedCount === 0}
        onPress={bulk.clear}
      />
    </View>
  );
}

export function FolderHeader({
  section,
  isOpen,
  onToggle,
}: DisclosureState & { section: Section }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const selectedCount = useSelectedTotal([section]).count;
  const name = format.folder(section.items[0].folder);
  const summary = [
    format.tally(totalOf([section])),
    // Not above open rows, which would move if it made the line wrap.
    ...(selectedCount > 0 && !isOpen ? [t('select.count', { count: selectedCount })] : []),
  ].join(' · ');
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Divider />
      <Disclosure label={`${name}, ${summary}`} isOpen={isOpen} onToggle={onToggle}>
        <View style={layout.row}>
          <Icon name={isOpen ? 'folder-open-outline' : 'folder-outline'} />
          <View style={layout.fill}>
            <Line variant="titleSmall">{name}</Line>
            <Note variant="bodySmall">{summary}</Note>
          </View>
        </View>
      </Disclosure>
      {isOpen && <FolderActions section={section} name={name} selectedCount={selectedCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
