import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

/**
 * The size that decides between panes and sheets. It ignores a loss of height alone, which in a browser is what the
 * on-screen keyboard causes: the pane that is being typed in would vanish.
 */
export const windowSize = createStore(() => Dimensions.get('window'));

Dimensions.addEventListener('change', ({ window }) => {
  const before = windowSize.getState();
  if (window.width !== before.width || window.height > before.height) windowSize.setState(window);
});
