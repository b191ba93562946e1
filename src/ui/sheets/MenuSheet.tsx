import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { attempt } from '../../state/errors';
import type { MenuItem } from '../../state/screens';
import { ListRow } from '../components/ListRow';
import { Sheet, type SheetProps } from '../components/Sheet';
import { Swatch } from '../components/Swatch';
import { useApp } from '../context';

export function MenuSheet({ title, items, anchor, close }: SheetProps<'menu'>): ReactNode {
  const app = useApp();
  function choose(item: MenuItem): void {
    close();
    void attempt(app, item.run);
  }
  return (
    <Sheet title={title} anchor={anchor} onClose={close}>
      <ScrollView role="menu" aria-label={title} contentContainerStyle={styles.items}>
        {items.map((item, index) => (
          <ListRow
            key={index}
            role="menuitem"
            aria-current={item.checked}
            accessibilityState={{ selected: item.checked }}
            title={item.title}
            detail={item.detail}
            icon={item.icon}
            picture={item.swatch !== undefined && <Swatch colour={item.swatch} />}
            endIcon={item.checked ? 'check' : undefined}
            tone={item.destructive ? 'danger' : undefined}
            disabled={item.disabled}
            onPress={() => choose(item)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ items: { paddingBottom: 8 } });
