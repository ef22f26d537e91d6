import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Chip } from '../../../components/controls/Chip';
import { Live } from '../../../components/status/Live';
import { Notice } from '../../../components/status/Notice';
import { TextField } from '../../../components/controls/TextField';
import { space } from '../../../components/theme/theme';
import { Heading, Line, Note } from '../../../components/theme/Typography';
import {
  BYTES_PER_GB,
  MAX_GB,
  parseAmount,
  USUAL_GB,
} from '../../../hooks/suggestions/rules/amounts';
import { useGoal } from '../../../hooks/suggestions/useGoal';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useGoalText } from '../../../hooks/presenting/useGoalText';

function TypedAmount(): ReactElement {
  const t = useTranslate();
  const { set } = useGoal();
  const [text, setText] = useState('');
  const isInvalid = !/^\s*0?[.,]?0?\s*$/.test(text) && parseAmount(text) === null;
  return (
    <>
      <Line variant="labelLarge">{t('plan.amount')}</Line>
      <TextField
        autoFocus
        inputMode="decimal"
        aria-label={t('plan.amount')}
        value={text}
        error={isInvalid}
        onChangeText={typed => {
          setText(typed);
          set(parseAmount(typed));
        }}
      />
      {isInvalid && <Notice tone="error" text={t('plan.invalid', { max: MAX_GB })} />}
    </>
  );
}

/** "I need", and how the measured free space stands against that. */
export function AmountCard(): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { bytes, set } = useGoal();
  const { standing, advice } = useGoalText();
  const [isTyping, setIsTyping] = useState(false);
  const amounts = USUAL_GB.map(amount => amount * BYTES_PER_GB);
  return (
    <Card style={styles.card}>
      <Heading variant="titleLarge">{t('plan.need')}</Heading>
      <View style={styles.chips}>
        {(bytes === null || isTyping || amounts.includes(bytes)
          ? amounts
          : [...amounts, bytes]
        ).map(amount => (
          <Chip
            key={amount}
            label={format.size(amount)}
            isOn={amount === bytes && !isTyping}
            onPress={() => {
              setIsTyping(false);
              set(amount);
            }}
          />
        ))}
        <Chip label={t('plan.other')} isOn={isTyping} onPress={() => setIsTyping(true)} />
      </View>
      {isTyping && <TypedAmount />}
      <Live>
        <Line variant="titleMedium">{standing}</Line>
        {advice !== null && <Note>{advice}</Note>}
      </Live>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
