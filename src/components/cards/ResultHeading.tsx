import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconBadge } from '../theme/IconBadge';
import { layout } from '../theme/layout';
import { Live } from '../status/Live';
import { Heading, Note } from '../theme/Typography';

interface Props {
  headline: string;
  counts: string;
  isClean: boolean;
}

/** How an operation went. */
export function ResultHeading(props: Props): ReactElement {
  return (
    <View style={layout.row}>
      <IconBadge
        icon={props.isClean ? 'check' : 'alert-outline'}
        tone={props.isClean ? 'primary' : 'caution'}
        size={48}
      />
      <Live style={layout.fill}>
        <Heading variant="headlineSmall">{props.headline}</Heading>
        {props.counts !== '' && <Note>{props.counts}</Note>}
      </Live>
    </View>
  );
}
