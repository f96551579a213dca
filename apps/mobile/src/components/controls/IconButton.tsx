import { makeStyles } from '@rneui/themed';

import { MIN_TOUCH_SIZE, radius } from '@/design-system';

import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'inset' | 'plain' | 'primary';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'inset',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  inset: { backgroundColor: palette.inset },
  plain: {},
  primary: { borderRadius: radius.md, backgroundColor: palette.primary },
  disabled: { opacity: 0.35 },
}));
