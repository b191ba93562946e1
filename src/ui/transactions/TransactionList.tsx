import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { activeTab } from '../../domain/session/model';
import { isSameEntry, type Entry } from '../../domain/transactions/merged';
import { scrubberWidth, VirtualList, type VirtualListHandle } from '../components/VirtualList';
import { useWorkspace } from '../context';
import { themedStyles } from '../theme/useTheme';
import { ColumnHeadings, SectionLine, TransactionLine } from './TableLines';
import { useTable } from './useTable';

const narrowestWithColumns = 680;

/** The answered transactions, then a heading and the unanswered ones. */
export function TransactionList(): ReactNode {
  const { t } = useTranslation();
  const { filter, answered, unanswered, picked } = useTable((table) => table);
  const { store } = useWorkspace();
  const list = useRef<VirtualListHandle>(null);
  const [width, setWidth] = useState(0);
  const wide = width >= narrowestWithColumns;
  const firstUnanswered = answered.count + 1;
  const count = unanswered.count > 0 ? firstUnanswered + unanswered.count : answered.count;

  function indexOf(entry: Entry): number {
    const among = unanswered.indexOf(entry);
    return among < 0 ? answered.indexOf(entry) : firstUnanswered + among;
  }

  // With nothing picked, an unfiltered list opens where the canvas is.
  const reveal = useEffectEvent((entry: Entry | null) => {
    const index = entry ? indexOf(entry) : -1;
    const { cursorA, zoomStart } = activeTab(store.getState().session).view;
    if (index >= 0) list.current?.reveal(index);
    else if (!filter) list.current?.reveal(answered.countEarlier(cursorA ?? zoomStart));
  });
  const isLaidOut = width > 0;
  useEffect(() => void (isLaidOut && reveal(picked)), [picked, isLaidOut]);

  function rowAt(index: number): ReactNode {
    if (index === answered.count) {
      return <SectionLine title={t('transactions.unansweredSection', { number: unanswered.count })} />;
    }
    const entry = index < answered.count ? answered.at(index) : unanswered.at(index - firstUnanswered);
    return entry && isLaidOut && <TransactionLine {...entry} wide={wide} picked={isSameEntry(entry, picked)} />;
  }

  return (
    <View style={useStyles().list} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {wide && <ColumnHeadings width={width - scrubberWidth(count)} />}
      <VirtualList ref={list} label={t('transactions.title')} count={count} rowAt={rowAt} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({ list: { flex: 1, backgroundColor: theme.canvas } }));
