import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'info', size = 40, isRound = false }: IconTileProps) {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.md };

  return (
    <View style={[styles.tile, shape, { backgroundColor: palette[`${tone}Surface`] }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
