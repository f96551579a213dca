import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/design-system';

import { LinkButton } from '../controls/LinkButton';
import { Text } from '../display/Text';
import { Column, Row } from './Flex';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress(): void };
}

export function Section({ title, action, children }: SectionProps) {
  return (
    // The title row is as tall as its touch target. The margin cancels the extra space above it.
    <View style={{ marginTop: -spacing.sm }}>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text variant="heading" role="heading" fill>
          {title}
        </Text>
        {action && <LinkButton {...action} />}
      </Row>
      <Column>{children}</Column>
    </View>
  );
}
