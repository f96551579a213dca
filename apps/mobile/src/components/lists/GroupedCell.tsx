import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius } from '@/design-system';

import { CARD_PADDING } from '../layout/Card';
import { Divider } from '../layout/Divider';

interface GroupedCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One virtualized row, drawn so that adjacent cells look like a single card. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps) {
  const styles = useStyles();

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  cell: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
