import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/design-system';
import { joinDetails } from '@/utils/text';

import { Icon, type IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

interface EntryCardProps {
  title: string;
  /** A count in words, such as "3 requests". Undefined while it is unknown. */
  summary: string | undefined;
  icon: IconName;
  tone?: Tone;
  href: Href;
}

/** Opens a module from a tab. Put two in a `Row`, where they share its width. */
export function EntryCard({ title, summary, icon, tone, href }: EntryCardProps) {
  return (
    <Card
      aria-label={joinDetails(title, summary)}
      onPress={() => router.navigate(href)}
      style={styles.card}
    >
      <Row justify="space-between">
        <IconTile icon={icon} tone={tone} size={36} />
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
      <Column gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="secondaryText">
          {summary ?? ' '}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.md },
});
