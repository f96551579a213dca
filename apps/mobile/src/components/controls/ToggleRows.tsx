import { Switch } from '@rneui/themed';
import { Platform } from 'react-native';

import { usePalette } from '@/design-system';

import { Icon } from '../display/Icon';
import { ListRow } from '../lists/ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckboxRow({ title, subtitle, value, onChange }: ToggleRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          <Icon
            name={value ? 'checkbox' : 'square-outline'}
            size={24}
            color={value ? 'infoSolid' : 'secondaryText'}
          />
        }
      />
    </Touchable>
  );
}

export function SwitchRow({ title, subtitle, value, onChange }: ToggleRowProps) {
  const palette = usePalette();
  // iOS colours the track of an active switch, and Android its thumb.
  const activeTrackColor = Platform.OS === 'ios' ? palette.infoSolid : palette.infoTint;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // Unlike View, Switch does not pass aria-label to the native control.
          accessibilityLabel={title}
          hitSlop={12}
          color={palette.infoSolid}
          trackColor={{ false: palette.neutralSolid, true: activeTrackColor }}
          {...(!value && { thumbColor: palette.onPrimary })}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
