import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Accent } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { clampProgress, getProgressAccessibilityProps } from './progress-bar';

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  hue: Accent;
  size?: number;
  strokeWidth?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  progress,
  hue,
  size = 92,
  strokeWidth = 9,
  children,
}: ProgressRingProps): ReactElement {
  const hueColors = useTheme().hues[hue];
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={hueColors.tile} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={hueColors.chart}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
