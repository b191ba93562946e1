import { Dimensions, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

/**
 * The size that decides between panes and sheets. In a browser it ignores a loss of height alone, which is what the
 * on-screen keyboard causes: the pane that is being typed in would vanish.
 */
export const windowSize = createStore(() => Dimensions.get('window'));

Dimensions.addEventListener('change', ({ window }) => {
  const before = windowSize.getState();
  const mayBeKeyboard = Platform.OS === 'web' && window.width === before.width && window.height <= before.height;
  if (!mayBeKeyboard) windowSize.setState(window);
});
