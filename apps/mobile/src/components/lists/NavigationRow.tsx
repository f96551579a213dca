import { router, type Href } from 'expo-router';

import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface NavigationRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  icon: IconName;
  href: Href;
}

export function NavigationRow({ icon, href, ...rowProps }: NavigationRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={() => router.navigate(href)}
      {...rowProps}
    />
  );
}
