import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { useHoldTaps } from '../../../components/TapGuard';
import { radius, space, useAppTheme } from '../../../components/theme';
import { Line } from '../../../components/Typography';
import { listCautions } from '../../../hooks/junk/rules/cautions';
import type { JunkItem } from '../../../hooks/junk/rules/JunkItem';
import { useRowSelection } from '../../../hooks/junk/useSelection';
import { useFormat } from '../../../hooks/language/useFormat';
import { Tag } from './Tag';
import { Thumbnail } from './Thumbnail';

interface Props {
  item: JunkItem;
  onCannotOpen(name: string): void;
}

export const FileRow = memo(function Row({ item, onCannotOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const { isTicked, toggle, keepInstead } = useRowSelection(item);
  const holdTaps = useHoldTaps();
  const place = format.folder(item.folder);
  const date = item.modifiedMs === null ? t('row.unknownDate') : format.date(item.modifiedMs);
  const facts = `${format.size(item.sizeBytes)} · ${date}`;
  const reason = t(`reason.${item.reason}`);
  const cautions = listCautions(item.cautions).map(caution => t(`caution.${caution}.row`));
  const isKept = item.reason === 'keptCopy';

  const details = (
    <View style={styles.details}>
      <View style={layout.fill}>
        <Line variant="titleSmall">{item.name}</Line>
        <Line isNote>{place}</Line>
        <Line isNote>{facts}</Line>
        <Line>{reason}</Line>
        {isKept && <Tag tone="primary" icon="shield-check-outline" text={t('row.keep')} />}
        {cautions.map(text => (
          <Tag key={text} tone="caution" icon="alert-outline" text={text} />
        ))}
      </View>
      {!isKept && (
        <Icon
          name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isTicked ? colors.primary : undefined}
        />
      )}
    </View>
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Thumbnail item={item} onCannotOpen={onCannotOpen} />
      <View style={layout.fill}>
        {isKept ? (
          details
        ) : (
          <TouchableRipple
            role="checkbox"
            aria-checked={isTicked}
            aria-label={[item.name, place, facts, reason, ...cautions].join(', ')}
            onPress={toggle}
            borderless
            style={styles.target}
          >
            {details}
          </TouchableRipple>
        )}
        {item.keptId !== null && (
          <Button
            kind="text"
            label={t('row.keepInstead')}
            subject={`${place}/${item.name}`}
            onPress={() => {
              holdTaps();
              keepInstead();
            }}
            style={styles.swap}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.lg, paddingRight: space.xs },
  target: { borderRadius: radius.md },
  details: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  swap: { alignSelf: 'flex-start' },
});
