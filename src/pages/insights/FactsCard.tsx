import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact } from '../../hooks/device/rules/Fact';
import { Card } from '../../components/cards/Card';
import { Icon, type IconName } from '../../components/theme/Icon';
import { layout } from '../../components/theme/layout';
import { Heading, Note, Text } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';

interface Props {
  icon: IconName;
  title: string;
  facts: { name: string; value: Fact<string> }[];
  children?: ReactNode;
}

export function FactsCard({ icon, title, facts, children }: Props): ReactElement {
  const t = useTranslate();
  const shown = (value: Fact<string>): string =>
    value ?? t(value === null ? 'common.notAvailable' : 'common.reading');
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Icon name={icon} size={20} />
        <Heading style={layout.fill}>{title}</Heading>
      </View>
      {children}
      <View style={layout.tightStack}>
        {facts.map(({ name, value }) => (
          <View key={name} accessible style={layout.wrappingRow}>
            <Note>{name}</Note>
            <Text variant="labelLarge">{shown(value)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
