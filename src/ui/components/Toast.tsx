import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { attempt } from '../../state/errors';
import { clearNotice, type Notice } from '../../state/notices';
import { useApp } from '../context';
import { radius, target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { Button } from './Button';
import { Text } from './Text';

/** Only the screen or sheet on top has one. */
function useNotice(): Notice | null {
  const notice = useStore(useApp().notice);
  return useIsFocused() ? notice : null;
}

function Toast({ message, action }: Notice): ReactNode {
  const app = useApp();
  const styles = useStyles();
  function act(): void {
    clearNotice(app);
    void attempt(app, () => action?.run());
  }
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="quiet" title={action.title} onPress={act} />}
    </View>
  );
}

/** A screen's notice, which floats over the foot of its parent. */
export function FloatingToast(): ReactNode {
  const notice = useNotice();
  return <View style={useStyles().floating}>{notice && <Toast {...notice} />}</View>;
}

/** A notice that came while a sheet was open. It takes a line of its own, so that it covers none. */
export function SheetToast(): ReactNode {
  const [earlier] = useState(useApp().notice.getState);
  const notice = useNotice();
  return notice && notice !== earlier && <Toast {...notice} />;
}

const useStyles = themedStyles((theme) => ({
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: target,
    margin: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.muted,
    backgroundColor: theme.raised,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8 },
}));
