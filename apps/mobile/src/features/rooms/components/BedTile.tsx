import type { BedResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Flex';
import { radius, spacing, usePalette } from '@/design-system';
import { formatShortDate } from '@/utils/dateFormat';
import { getFirstName } from '@/utils/text';

import { BED_STATUS_STYLES, formatBedName } from '../bedDisplay';

interface BedTileProps {
  bed: BedResponse;
  roomNumber: string;
  onPress(): void;
}

export function BedTile({ bed, roomNumber, onPress }: BedTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { tone, icon } = BED_STATUS_STYLES[bed.status];
  const status = t(`rooms.statuses.${bed.status}`);
  const occupant = bed.tenantName ? getFirstName(bed.tenantName) : status;
  const caption =
    bed.status === 'reserved' && bed.checkInDate ? formatShortDate(bed.checkInDate) : occupant;
  const freeFrom = bed.freeFrom && t('rooms.freeFrom', { date: formatShortDate(bed.freeFrom) });
  const bedName = formatBedName({ roomNumber, bedLabel: bed.label });

  return (
    <Touchable
      aria-label={[bedName, status, bed.tenantName, freeFrom].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: palette[`${tone}Surface`] }]}
    >
      <Row gap="xs">
        <Text variant="bodyStrong" color={tone} numberOfLines={1} fill>
          {bed.label}
        </Text>
        <Icon name={icon} size={14} color={tone} />
      </Row>
      <Text variant="caption" color={tone} numberOfLines={1}>
        {caption}
      </Text>
      {freeFrom ? (
        <Text variant="caption" color="warning">
          {freeFrom}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    // Two tiles per row at any width.
    flexBasis: '40%',
    maxWidth: '49%',
    padding: spacing.sm,
    borderRadius: radius.sm,
  },
});
