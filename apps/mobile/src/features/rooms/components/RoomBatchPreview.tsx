import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { radius, spacing } from '@/design-system';

import { formatFloor } from '../bedDisplay';
import { listPlannedRooms, type PlannedFloor } from '../roomBatch';

interface RoomBatchPreviewProps {
  floors: PlannedFloor[];
  sharing: number | undefined;
}

export function RoomBatchPreview({ floors, sharing }: RoomBatchPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomCount = listPlannedRooms(floors).length;

  if (roomCount === 0) {
    return (
      <Card>
        <Text color="secondaryText">{t('roomBatch.previewEmpty')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <Text variant="heading" fill>
          {t('roomBatch.roomCount', { count: roomCount })}
        </Text>
        {sharing ? (
          <Text color="secondaryText">{t('common.bedCount', { count: roomCount * sharing })}</Text>
        ) : null}
      </Row>
      {floors.map(({ floor, roomNumbers }) => (
        <Column key={floor} gap="xs">
          <Text variant="small" color="secondaryText">
            {formatFloor(floor)}
          </Text>
          <Row gap="xs" wrap>
            {roomNumbers.map((number) => (
              <View key={number} style={styles.tile}>
                <Text variant="smallStrong" color="success" align="center">
                  {number}
                </Text>
              </View>
            ))}
          </Row>
        </Column>
      ))}
      <Text variant="small" color="secondaryText">
        {t('roomBatch.previewHint')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  tile: {
    minWidth: 48,
    padding: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: palette.successSurface,
  },
}));
