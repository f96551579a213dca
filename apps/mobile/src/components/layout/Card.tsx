import { makeStyles } from '@rneui/themed';
import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/design-system';

import { Touchable } from '../controls/Touchable';
import { Divider } from './Divider';

export const CARD_PADDING = 14;

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  /** `inset` is a tinted box inside a card or sheet. `summary` is the dark headline card. */
  variant?: 'surface' | 'inset' | 'summary';
  onPress?(): void;
}

export function Card({ variant = 'surface', onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card of a few rows with dividers between them. Long lists use `QueryList`. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();

  return (
    <Card style={styles.rowGroup}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  card: { gap: spacing.md, padding: CARD_PADDING, borderRadius: radius.lg },
  surface: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  inset: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.inset,
  },
  summary: { padding: spacing.lg, backgroundColor: palette.summary },
  rowGroup: { gap: 0, paddingVertical: 0 },
}));
