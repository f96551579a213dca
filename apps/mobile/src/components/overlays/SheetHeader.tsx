import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Flex';

/** On a narrower screen, `action` leaves room only for a smaller title, so the subtitle goes below. */
const MIN_WIDE_SCREEN_WIDTH = 384;

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, action, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = Boolean(action) && width / fontScale < MIN_WIDE_SCREEN_WIDTH;
  const subtitleText = subtitle ? (
    <Text variant="small" color="secondaryText">
      {subtitle}
    </Text>
  ) : null;

  return (
    <Column gap="none">
      <Row gap={isCompact ? 'xs' : 'sm'}>
        <Column gap="none" fill>
          <Text variant={isCompact ? 'heading' : 'title'} role="heading">
            {title}
          </Text>
          {!isCompact && subtitleText}
        </Column>
        {action}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {isCompact && subtitleText}
    </Column>
  );
}
