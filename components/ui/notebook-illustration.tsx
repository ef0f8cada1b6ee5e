import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { IconName } from '@/constants/icons';
import { logoColors, type Accent } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useTheme } from '@/hooks/use-theme';

import { IconTile } from './icon-tile';

export interface IllustrationTile {
  icon: IconName;
  hue: Accent;
}

const DEFAULT_TILES: readonly IllustrationTile[] = [
  { icon: 'directions-run', hue: 'teal' },
  { icon: 'restaurant', hue: 'orange' },
  { icon: 'people', hue: 'purple' },
];

const TILE_POSITIONS: readonly ViewStyle[] = [
  { left: 2, top: 18, transform: [{ rotate: '-10deg' }] },
  { left: 180, top: 10, transform: [{ rotate: '10deg' }] },
  { left: 166, top: 104, transform: [{ rotate: '-6deg' }] },
];

/** Up to three `tiles` surround the notebook. */
export function NotebookIllustration({
  tiles = DEFAULT_TILES,
}: {
  tiles?: readonly IllustrationTile[];
}): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  return (
    <View aria-hidden style={isCompact && styles.compact}>
      <Svg width={222} height={152} viewBox="0 0 222 152">
        <Circle cx={113} cy={77} r={74} fill={colors.tint} />
        <Path
          d="M92 22L161 29Q174 31 173 44L166 120Q164 133 151 132L84 125Z"
          fill={colors.chartMuted}
          opacity={0.6}
        />
        <Path
          d="M78 19H145Q158 19 158 32V107Q158 120 145 120H113L92 136Q88 138 88 133V120H78Q65 120 65 107V32Q65 19 78 19Z"
          fill={logoColors.page}
          stroke={colors.inactive}
          strokeWidth={1.5}
        />
        <Path d="M133 19H147V45L140 39L133 45Z" fill={logoColors.lines} />
        <Path d="M87 49H123" stroke={logoColors.lines} strokeWidth={6} strokeLinecap="round" />
        <Path
          d="M87 67H141M87 83H133M87 99H113"
          stroke={logoColors.binding}
          strokeOpacity={0.4}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d="M59 45H71M59 69H71M59 93H71"
          stroke={logoColors.binding}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
      {tiles.slice(0, TILE_POSITIONS.length).map((tile, index) => (
        <View key={tile.icon} style={[styles.tile, TILE_POSITIONS[index]]}>
          <IconTile {...tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A transform keeps the layout size, so the margin takes back the height that it saves.
  compact: { transform: [{ scale: 0.7 }], marginVertical: -28 },
  tile: { position: 'absolute' },
});
