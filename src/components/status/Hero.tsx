import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../theme/Icon';
import { IconBadge } from '../theme/IconBadge';
import { layout } from '../theme/layout';
import { space, type Tone } from '../theme/theme';
import { Heading, Note } from '../theme/Typography';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
}

/** The lead of a screen that has one thing to say. It takes the room that is left. */
export function Hero({ icon, tone, title, body }: Props): ReactElement {
  return (
    <View style={styles.hero}>
      <IconBadge icon={icon} tone={tone} size={80} />
      <Heading variant="headlineSmall" style={layout.centredText}>
        {title}
      </Heading>
      {body && <Note style={layout.centredText}>{body}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
  },
});
