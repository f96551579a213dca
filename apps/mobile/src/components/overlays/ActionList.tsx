import { View } from 'react-native';

import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../lists/ListRow';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress(): void;
  hint?: string;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface ActionListProps {
  actions: SheetAction[];
  /** Closes the enclosing sheet. It runs before the pressed action. */
  onClose(): void;
}

export function ActionList({ actions, onClose }: ActionListProps) {
  return (
    <View>
      {actions
        .filter((action) => !action.isHidden)
        .map(({ label, icon, hint, isDestructive, onPress }) => (
          <ListRow
            key={label}
            isCompact
            title={label}
            subtitle={hint}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
    </View>
  );
}
