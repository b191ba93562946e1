import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconName } from '../../state/commands/command';
import { radius, target } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  icon: IconName;
  tone?: Tone;
}

/** An icon over a word. */
export function Tile({ title, icon, tone, ...rest }: Props): ReactNode {
  return (
    <Touchable style={useStyles().tile} {...rest}>
      <Icon name={icon} tone={tone} />
      <Text variant="tiny" tone={tone ?? 'muted'} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A line of tiles under the thumb. */
export function TileBar(props: ViewProps): ReactNode {
  return <View style={useStyles().bar} {...props} />;
}

const useStyles = themedStyles((theme) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: target,
    minHeight: target,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  bar: {
    height: 58,
    padding: 2,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
  },
}));
