import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { spacing, type Tone } from '@/design-system';

import { Button, type ButtonProps } from '../controls/Button';
import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Column } from '../layout/Flex';

/** Places the message near the optical centre of an otherwise empty screen. */
const TOP_PADDING_RATIO = 0.16;

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** For a message below other content. */
  isCompact?: boolean;
}

/** An empty or failed state: what happened, and what to do next. */
export function StateMessage({ icon, title, message, tone, action, isCompact }: StateMessageProps) {
  const { height } = useWindowDimensions();
  const paddingTop = isCompact ? spacing.xl : height * TOP_PADDING_RATIO;

  return (
    <Column gap="lg" align="center" style={{ padding: spacing.lg, paddingTop }}>
      <IconTile icon={icon} tone={tone} size={76} isRound />
      <Column gap="sm">
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function NoMatchState({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();

  return (
    <StateMessage
      isCompact
      icon="funnel-outline"
      tone="neutral"
      title={t('states.noMatchTitle')}
      message={t('states.noMatchMessage')}
      action={{ label: t('states.clearFilter'), variant: 'outline', onPress: onClear }}
    />
  );
}
