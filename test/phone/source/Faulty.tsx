// Works in a browser, and has each of the faults that the checks look for.
import { clamp } from 'es-toolkit';
import { Text } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

const store = createStore(() => 1);

function early() {
  'worklet';
  return late;
}

const late = 1;

export function Faulty({ count }: { count: number }) {
  const style = useAnimatedStyle(() => ({ opacity: clamp(early(), store.getState()) }));
  return (
    <Animated.View style={style}>
      {count && <Text>{count}</Text>}
      words
    </Animated.View>
  );
}
