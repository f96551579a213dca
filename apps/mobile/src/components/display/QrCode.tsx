import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

/** The blank border that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4;

function encodeQrCode(value: string): { path: string; width: number } {
  const modules = toQR(value);
  const columnCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE_WIDTH + (index % columnCount);
    const y = QUIET_ZONE_WIDTH + Math.floor(index / columnCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { path: squares.join(''), width: columnCount + 2 * QUIET_ZONE_WIDTH };
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, size }: { value: string; size: number }) {
  const { path, width } = useMemo(() => encodeQrCode(value), [value]);

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${width} ${width}`}>
      <Rect width={width} height={width} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
