import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system';
import { goBack } from '@/utils/navigation';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Column, Row } from './Flex';

export interface ScreenHeaderProps {
  /** An element replaces the standard title and subtitle. */
  title: ReactNode;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Filters or tabs, fixed below the title. */
  toolbar?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = true,
  actions,
  toolbar,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="sm" style={styles.titleRow}>
        {hasBackButton && (
          <View style={styles.backButton}>
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              variant="plain"
              onPress={goBack}
            />
          </View>
        )}
        <Column gap="none" fill>
          {typeof title === 'string' ? (
            <Text variant={hasBackButton ? 'heading' : 'title'} role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text variant="small" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  titleRow: { minHeight: 64, paddingVertical: spacing.sm },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  toolbar: { paddingBottom: spacing.sm },
}));
