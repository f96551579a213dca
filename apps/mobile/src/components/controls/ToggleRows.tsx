import { Switch } from '@rneui/themed';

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

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          hitSlop={12}
          color={palette.infoSolid}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
