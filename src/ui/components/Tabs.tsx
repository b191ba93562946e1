import { clamp, sumBy, takeWhile } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TabProps extends TouchableProps {
  title: string;
  selected: boolean;
  children?: ReactNode;
}

export function Tab({ title, selected, children, ...rest }: TabProps): ReactNode {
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

interface TabListProps<Id> {
  label: string;
  ids: Id[];
  selected: Id | null;
  tabOf: (id: Id) => ReactNode;
}

/** As wide as its tabs. With less room it scrolls, and keeps the selected one in view. */
export function TabList<Id extends string>({ label, ids, selected, tabOf }: TabListProps<Id>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const widthOf = (id: string | null): number => widths[id ?? ''] ?? 0;
  const left = sumBy(
    takeWhile(ids, (id) => id !== selected),
    widthOf,
  );
  const x = clamp(left - (room - widthOf(selected)) / 2, 0, left);
  useEffect(() => scroller.current?.scrollTo({ x }), [x]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={useStyles().list}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      {ids.map((id) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) => setWidths((known) => ({ ...known, [id]: layout.width }))}
        >
          {tabOf(id)}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { flexGrow: 0, flexShrink: 1 },
  tab: { height: target, minWidth: target, paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { maxWidth: 180, fontSize: 14 },
  underline: { position: 'absolute', left: 12, right: 12, bottom: 0, height: 2, backgroundColor: theme.accent },
}));
