import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { HUES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const PIECE_COUNT = 36;
const FALL_DURATION_MS = 1800;
const STAGGER_MS = 18;
/** Multiples of this spread evenly over 0 to 1, so the pieces need no random numbers. */
const GOLDEN_FRACTION = 0.618;

function ConfettiPiece({ index }: { index: number }): ReactElement {
  const { hues } = useTheme();
  const { width, height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const backgroundColor = hues[HUES[index % HUES.length] ?? 'blue'].chart;
  const left = ((index * GOLDEN_FRACTION) % 1) * width;
  const fallDistance = height * (0.45 + (index % 5) / 10);
  const drift = ((index % 7) - 3) * 16;

  useEffect(() => {
    const fall = withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.out(Easing.quad) });
    progress.set(withDelay(index * STAGGER_MS, fall));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 6,
    transform: [
      { translateX: progress.get() * drift },
      { translateY: progress.get() * fallDistance },
      { rotate: `${index * 40 + progress.get() * drift * 12}deg` },
    ],
  }));

  return <Animated.View style={[styles.piece, { left, backgroundColor }, animatedStyle]} />;
}

export function Confetti(): ReactElement {
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  piece: { position: 'absolute', top: -20, width: 8, height: 14, borderRadius: 2 },
});
