import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { radius } from '@/design-system';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.avatar, isLarge && styles.large]} aria-hidden>
      <Text variant={isLarge ? 'heading' : 'bodyStrong'} color="info" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.infoSurface,
  },
  large: { width: 52, height: 52 },
}));
