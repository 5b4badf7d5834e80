import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { MARK_BIRD } from '@/lib/theme/mark';
import { type ColorName, colors, tint } from '@/lib/theme/tokens';

const WIDTH = 1400;
const HEIGHT = 460;
const SAG = 150;

/** Each wire's height at its left and right ends. */
const WIRES = [
  [0, 110],
  [130, 210],
  [290, 300],
] as const;

interface Bird {
  wire: 0 | 1 | 2;
  x: number;
  scale: number;
  color: ColorName;
  facesLeft?: boolean;
}

/** A phone sees the middle 400 or so. */
const BIRDS: readonly Bird[] = [
  { wire: 0, x: 290, scale: 0.7, color: 'heart' },
  { wire: 0, x: 575, scale: 0.7, color: 'violet' },
  { wire: 0, x: 625, scale: 0.6, color: 'link', facesLeft: true },
  { wire: 0, x: 1040, scale: 0.7, color: 'alert', facesLeft: true },
  { wire: 1, x: 410, scale: 0.95, color: 'link' },
  { wire: 1, x: 815, scale: 1, color: 'mint', facesLeft: true },
  { wire: 1, x: 1180, scale: 0.9, color: 'violet', facesLeft: true },
  { wire: 2, x: 180, scale: 1.2, color: 'mint' },
  { wire: 2, x: 650, scale: 2.3, color: 'orange' },
  { wire: 2, x: 1010, scale: 1.25, color: 'heart', facesLeft: true },
];

function PerchedBird({ wire, x, scale, color, facesLeft }: Bird): ReactElement {
  const [left, right] = WIRES[wire];
  const along = x / WIDTH;
  const y = left + (right - left) * along + 2 * SAG * along * (1 - along);
  return (
    <G transform={`translate(${x} ${y}) scale(${facesLeft ? -scale : scale} ${scale}) translate(-34.5 -55)`}>
      <Path d="M31 47v8M38 47v8" stroke={colors[color]} strokeWidth={2} />
      <Path d={MARK_BIRD} fill={colors[color]} fillRule="evenodd" />
    </G>
  );
}

/** Wrens on telegraph wires at dusk. It fills its parent, and is cropped to fit. */
export function WireArtwork(): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={[tint('accent', 0.24), tint('violet', 0.08), tint('page', 0)]}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={830} cy={72} r={26} fill={colors.ink} opacity={0.9} />
        <Circle cx={830} cy={72} r={46} fill={colors.ink} opacity={0.06} />
        {WIRES.map(([left, right], depth) => (
          <Path
            key={left}
            d={`M0 ${left}Q${WIDTH / 2} ${(left + right) / 2 + SAG} ${WIDTH} ${right}`}
            stroke={colors.link}
            strokeWidth={1 + depth}
            opacity={0.35 + depth * 0.3}
            fill="none"
          />
        ))}
        {BIRDS.map((bird) => (
          <PerchedBird key={bird.x} {...bird} />
        ))}
      </Svg>
    </View>
  );
}
