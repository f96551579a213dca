import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Flex';
import { ScreenLayout, type ScreenLayoutProps } from '@/components/layout/ScreenLayout';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { SearchButton } from '@/features/search/components/SearchButton';
import { useScopeName } from '@/session/scope';

type TabScreenLayoutProps = Pick<ScreenLayoutProps, 'toolbar' | 'createAction' | 'children'> & {
  title: string;
};

/** A tab's first screen, with the property selector in its header. */
export function TabScreenLayout({ title, ...layoutProps }: TabScreenLayoutProps) {
  return (
    <ScreenLayout
      hasBackButton={false}
      title={<PropertySelector title={title} />}
      actions={
        <>
          <SearchButton />
          <NotificationBell />
        </>
      }
      {...layoutProps}
    />
  );
}

function PropertySelector({ title }: { title: string }) {
  const { t } = useTranslation();
  const scopeName = useScopeName();

  return (
    <Touchable
      aria-label={t('shell.switchProperty', { title, scopeName })}
      onPress={() => router.navigate('/properties')}
    >
      <Text variant="title" numberOfLines={2}>
        {title}
      </Text>
      <Row gap="xs">
        <Text variant="small" color="secondaryText" numberOfLines={1} style={{ flexShrink: 1 }}>
          {scopeName}
        </Text>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </Row>
    </Touchable>
  );
}
