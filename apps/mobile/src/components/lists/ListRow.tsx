import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing, type ColorName } from '@/design-system';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Flex';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Stacked and right-aligned, such as an amount above a badge. */
  trailing?: ReactNode;
  /** Full-width content below the row, such as a progress bar. */
  children?: ReactNode;
  hasChevron?: boolean;
  isCompact?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    titleColor,
    leading,
    trailing,
    children,
    hasChevron,
    isCompact,
    onPress,
  } = props;
  const style = [styles.row, isCompact && styles.compactRow];

  const content = (
    <>
      <Row>
        {leading}
        <Column gap="none" fill>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Row>
      {children}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable style={style} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  compactRow: { paddingVertical: spacing.sm },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
