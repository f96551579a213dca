import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/design-system';

const WIDTH = 360;
const HEIGHT = 164;
const GROUND_Y = 160;

/** Decoration for the first-run screens: a guest house between its neighbours. */
export function StreetIllustration() {
  const palette = usePalette();

  return (
    <View style={styles.frame} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={290} cy={34} r={16} fill={palette.summaryWarning} />
        <Cloud x={282} y={36} />
        <Cloud x={26} y={16} />
        <Building x={54} floorCount={4} />
        <Building x={240} floorCount={3} />
        <GuestHouse />
        <Tree x={30} crownRadius={17} />
        <Tree x={330} crownRadius={20} />
        <Rect y={GROUND_Y} width={WIDTH} height={4} rx={2} fill={palette.controlBorder} />
      </Svg>
    </View>
  );
}

function GuestHouse() {
  const palette = usePalette();

  return (
    <G>
      <Path d="M126 160V46L180 10L234 46V160Z" fill={palette.primary} />
      <Path
        d="M118 50L180 8L242 50"
        fill="none"
        stroke={palette.summary}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={180} cy={38} r={7} fill={palette.summaryText} />
      {[58, 90].flatMap((y, rowIndex) =>
        [138, 169, 200].map((x, columnIndex) => (
          <Rect
            key={`${x}:${y}`}
            x={x}
            y={y}
            width={22}
            height={22}
            rx={5}
            fill={(rowIndex + columnIndex) % 2 ? palette.summaryText : palette.summaryWarning}
          />
        )),
      )}
      <Rect x={138} y={122} width={22} height={22} rx={5} fill={palette.summaryWarning} />
      <Rect x={200} y={122} width={22} height={22} rx={5} fill={palette.summaryText} />
      <Path d="M168 160V134a12 12 0 0 1 24 0V160Z" fill={palette.onPrimary} />
    </G>
  );
}

function Building({ x, floorCount }: { x: number; floorCount: number }) {
  const palette = usePalette();
  const floorOffsets = Array.from({ length: floorCount }, (_, index) => 12 + index * 22);
  const height = 14 + floorCount * 22;

  return (
    <G transform={`translate(${x} ${GROUND_Y - height})`} fill={palette.infoTint}>
      <Rect x={10} y={-14} width={16} height={16} rx={4} />
      <Rect width={66} height={height} fill={palette.infoSurface} />
      <Rect x={-2} y={-2} width={70} height={5} rx={2} />
      {floorOffsets.flatMap((y) =>
        [11, 37].map((windowX) => (
          <Rect
            key={`${windowX}:${y}`}
            x={windowX}
            y={y}
            width={18}
            height={13}
            rx={3}
            fill={palette.surface}
          />
        )),
      )}
    </G>
  );
}

function Tree({ x, crownRadius }: { x: number; crownRadius: number }) {
  const palette = usePalette();
  const crownY = GROUND_Y - 14 - crownRadius;

  return (
    <G>
      <Circle cx={x} cy={crownY} r={crownRadius} fill={palette.summarySuccess} />
      <Path
        d={`M${x} ${GROUND_Y}V${crownY}m0 9l7 -6`}
        stroke={palette.successSolid}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

function Cloud({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`} fill={usePalette().border}>
      <Rect y={8} width={48} height={12} rx={6} />
      <Circle cx={22} cy={10} r={10} />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: WIDTH, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
