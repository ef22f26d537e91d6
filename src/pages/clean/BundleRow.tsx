import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cautionIcons } from '../../components/theme/cautionIcons';
import { CheckMark, type Checked } from '../../components/controls/CheckMark';
import { Icon } from '../../components/theme/Icon';
import { layout } from '../../components/theme/layout';
import { space, TOUCH_TARGET, useAppTheme } from '../../components/theme/theme';
import { Thumbnail } from '../../components/pictures/Thumbnail';
import { Touch } from '../../components/controls/Touch';
import { Line } from '../../components/theme/Typography';
import { rowCountsOf } from '../../hooks/scan/rules/bulkRules';
import type { Bundle } from '../../hooks/scan/rules/Bundle';
import type { Folder } from '../../hooks/fileIndex/rules/Folder';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePresenter } from '../../hooks/presenting/usePresenter';

interface Props {
  bundle: Bundle;
  /** Null when nothing in it can be selected in bulk. */
  checked: Checked | null;
  onCheck(): void;
  /** Without it, the whole row is the checkbox. */
  onOpen?(): void;
}

export function BundleRow({ bundle, checked, onCheck, onOpen }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const present = usePresenter();
  const { ink } = useAppTheme().tints.caution;
  const { subject, items, bytes } = bundle;
  const { cautions } = useMemo(() => rowCountsOf([bundle]), [bundle]);
  const [first] = items;
  const count = items.length;
  const total = format.tally({ count, bytes });
  // An app's folders lie deep, and their last two names tell them apart.
  const nameOf = (folder: Folder): string =>
    folder.area === 'appMedia'
      ? format.heading(folder).split('/').slice(-2).join('/')
      : format.heading(folder);

  function describe(): [title: string, detail: string] {
    if (subject.type === 'source') return [format.source(subject.source), total];
    const folder = nameOf(subject.folder);
    if (subject.type === 'folder')
      return [
        t(`folderOf.${subject.reason}`, { defaultValue: t(`reason.${subject.reason}`) }),
        `${total} · ${folder}`,
      ];
    const text = subject.folder === subject.keptIn ? 'results.pairWithin' : 'results.pair';
    return [
      t(text, { count, folder, other: nameOf(subject.keptIn) }),
      [format.size(bytes), ...(subject.keptBy ? [t(`keptCopy.by.${subject.keptBy}`)] : [])].join(
        ' · ',
      ),
    ];
  }

  const [title, detail] = describe();
  const label = [title, detail, ...cautions.map(caution => t(`caution.${caution}.row`))].join(', ');
  const box = {
    role: 'checkbox',
    label,
    'aria-checked': checked ?? false,
    onPress: onCheck,
  } as const;
  return (
    <View style={styles.row}>
      <Touch
        {...(onOpen ? { role: 'button', label, onPress: onOpen } : box)}
        style={[layout.row, layout.fill, styles.body, !onOpen && styles.withoutBox]}
      >
        {first && <Thumbnail file={present(first)} />}
        <View style={layout.fill}>
          <Line
            variant="titleSmall"
            numberOfLines={subject.type === 'pair' ? undefined : onOpen ? 1 : 3}
            ellipsizeMode="middle"
          >
            {title}
          </Line>
          <View style={styles.facts}>
            {cautions.map(caution => (
              <Icon key={caution} name={cautionIcons[caution]} size={16} color={ink} />
            ))}
            <Line isNote numberOfLines={2} style={layout.fill}>
              {detail}
            </Line>
          </View>
        </View>
        {onOpen ? <Icon name="chevron-right" /> : <CheckMark checked={checked ?? false} />}
      </Touch>
      {onOpen && checked !== null && (
        <Touch {...box} style={styles.box}>
          <CheckMark checked={checked} />
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  body: { paddingStart: space.md, gap: space.sm, paddingVertical: space.xs, minHeight: 64 },
  withoutBox: { paddingEnd: space.md },
  facts: { flexDirection: 'row', gap: space.xs },
  box: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
