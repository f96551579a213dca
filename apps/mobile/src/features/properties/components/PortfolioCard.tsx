import { makeStyles } from '@rneui/themed';
import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { radius } from '@/design-system';
import { joinDetails } from '@/utils/text';

interface PortfolioCardProps {
  properties: PropertyResponse[];
  isSelected: boolean;
  onPress(): void;
}

export function PortfolioCard({ properties, isSelected, onPress }: PortfolioCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const vacantBedCount = properties.reduce((total, property) => total + property.vacantBedCount, 0);
  const openTaskCount = properties.reduce((total, property) => total + property.openTaskCount, 0);

  return (
    <Card variant="summary" onPress={onPress}>
      <Row>
        <View style={styles.iconTile}>
          <Icon name={isSelected ? 'checkmark-circle' : 'albums-outline'} color="onPrimary" />
        </View>
        <Column gap="none" fill>
          <Text variant="heading" color="onPrimary">
            {t('common.allProperties')}
          </Text>
          <Text variant="small" color="summaryText">
            {joinDetails(
              t('properties.freeBeds', { count: vacantBedCount }),
              t('tasks.openCount', { count: openTaskCount }),
            )}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="onPrimary" />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  iconTile: { padding: 10, borderRadius: radius.md, backgroundColor: palette.summaryInset },
}));
