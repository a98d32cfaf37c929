import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../hooks/useTheme';
import { Card } from './Card';

// Every row draws a separator along its top edge. A group clips the first one.

export function RowSeparator({ inset = 0 }: { inset?: number }) {
  const themedStyles = useStyles();
  return <View style={[themedStyles.separator, { left: inset }]} />;
}

/** A card of rows. */
export function ListGroup({ children, ...viewProps }: ViewProps) {
  return (
    <Card {...viewProps}>
      <View style={styles.firstRow}>{children}</View>
    </Card>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListGroup`, for virtualized lists. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  return (
    <Card style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      <View style={isFirst && styles.firstRow}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  firstRow: { marginTop: -1 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});

const useStyles = createThemedStyles((colors) => ({
  separator: { position: 'absolute', top: 0, right: 0, height: 1, backgroundColor: colors.border },
}));
