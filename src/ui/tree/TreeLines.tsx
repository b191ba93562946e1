import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Anchor } from '../../state/screens';
import { addVariables, removeVariable, showScopeMenu, toggleScope } from '../../state/workspace/signals';
import { declaredRange } from '../../trace/bits';
import type { Path, Scope, Variable, VariableKind } from '../../trace/messages';
import { scopeOf } from '../../trace/paths';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { PathText } from '../components/PathText';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useViewerAction } from '../context';
import { useProtocolsIn } from '../decoders/useDetection';

/** Deep designs would otherwise push their names out of a phone's width. */
function indent(path: Path): ViewStyle {
  return { paddingLeft: 10 + Math.min(path.length - 1, 8) * 12 };
}

export function ScopeLine({ scope, open, kinds }: { scope: Scope; open: boolean; kinds: VariableKind[] }): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const name = scope.path.at(-1) || t('tree.unnamed');
  const protocols = useProtocolsIn(scope.path);
  const showMenu = (anchor?: Anchor): void => act(showScopeMenu, scope, kinds, anchor);
  return (
    <View style={styles.scope}>
      <Touchable
        aria-expanded={open}
        style={[styles.line, indent(scope.path)]}
        onPress={() => act(toggleScope, scope.path)}
        onLongPress={showMenu}
      >
        <Icon name={open ? 'chevronDown' : 'chevronRight'} tone="muted" size={16} />
        <Text numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" tone={protocols ? 'accent' : 'muted'} numberOfLines={1} style={styles.detail}>
          {protocols || t('common.number', { number: scope.allVariables })}
        </Text>
      </Touchable>
      <IconButton label={t('tree.scopeMenu', { name })} icon="ellipsisVertical" tone="muted" onPress={showMenu} />
    </View>
  );
}

interface VariableProps {
  variable: Variable;
  shown: boolean;
  /** A search result has no scope above it, so it names its own. */
  found: boolean;
}

export function VariableLine({ variable, shown, found }: VariableProps): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const { path, width, kind } = variable;
  const { left, right } = declaredRange(variable);
  return (
    <Touchable
      role="checkbox"
      aria-checked={shown}
      style={[styles.line, styles.variable, !found && indent(path)]}
      onPress={() => (shown ? act(removeVariable, variable) : act(addVariables, [variable]))}
    >
      <Icon name={shown ? 'check' : 'plus'} tone={shown ? 'success' : 'muted'} size={16} />
      <View style={styles.name}>
        <Text numberOfLines={1}>{path.at(-1)}</Text>
        {found && <PathText path={scopeOf(path)} />}
      </View>
      <Text variant="caption" tone="muted">
        {width > 1 ? `[${left}:${right}]` : t(`tree.kinds.${kind}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scope: { flex: 1, flexDirection: 'row' },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  variable: { paddingLeft: 12, paddingRight: 14 },
  name: { flex: 1 },
  detail: { maxWidth: '60%' },
});
