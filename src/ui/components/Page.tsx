import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radius, readingWidth, target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { FloatingToast } from './Toast';

interface Props {
  title?: string;
  children: ReactNode;
}

function Frame({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <View style={styles.page}>
        {children}
        <FloatingToast />
      </View>
      {footer}
    </SafeAreaView>
  );
}

function Heading({ title, children }: Partial<Props>): ReactNode {
  return (
    <View style={useStyles().heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </View>
  );
}

function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="muted" style={useStyles().sectionHeading}>
      {title}
    </Text>
  );
}

/** Each row draws its own part of the card, so that a long list needs only those in view. */
function CardRow({ index, count, children }: { index: number; count: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last]}>{children}</View>;
}

/** The scrolling column of a main tab. */
export function Page({ title, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Frame>
      <ScrollView contentContainerStyle={[styles.column, styles.spaced]}>
        {title ? <Heading title={title} /> : null}
        {children}
      </ScrollView>
    </Frame>
  );
}

/** Rows on one card. */
export function Section({ title, children }: Props): ReactNode {
  return (
    <View>
      {title ? <SectionHeading title={title} /> : null}
      {Children.toArray(children).map((row, index, { length }) => (
        <CardRow key={index} index={index} count={length}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

interface ListPageProps<Item> {
  title: string;
  /** Stands beside the title. */
  action: ReactNode;
  /** Stays in view under the list. */
  footer: ReactNode;
  sections: { title: string; data: Item[] }[];
  rowOf: (item: Item) => ReactElement;
}

/** A page whose sections can be of any length. */
export function ListPage<Item extends { id: string }>({
  title,
  action,
  footer,
  sections,
  rowOf,
}: ListPageProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <Frame footer={footer}>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        windowSize={3}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.column}
        ListHeaderComponent={<Heading title={title}>{action}</Heading>}
        renderSectionHeader={({ section }) => (
          <View style={styles.apart}>
            <SectionHeading title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardRow index={index} count={section.data.length}>
            {rowOf(item)}
          </CardRow>
        )}
      />
    </Frame>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.canvas },
  column: { flexGrow: 1, width: '100%', maxWidth: readingWidth, alignSelf: 'center', padding: 16 },
  heading: { minHeight: target, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  spaced: { gap: 20 },
  apart: { paddingTop: 20 },
  sectionHeading: { paddingBottom: 8 },
  row: {
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  last: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
}));
