import type { ReactNode } from 'react';
import { View } from 'react-native';

import { target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  selected: boolean;
  children?: ReactNode;
}

export function TabButton({ title, selected, children, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="tab" aria-selected={selected} style={styles.tab} {...rest}>
      <Text tone={selected ? 'text' : 'muted'} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
      {selected && <View style={styles.underline} />}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  tab: { height: target, minWidth: target, paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { maxWidth: 180, fontSize: 14 },
  underline: { position: 'absolute', left: 12, right: 12, bottom: 0, height: 2, backgroundColor: theme.accent },
}));
