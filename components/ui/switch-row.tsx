import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radii, shadows } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';

import { ListRow, type ListRowProps } from './list-row';

const TRACK = { width: 48, height: 28, padding: 3 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.padding;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const translateX = value ? TRACK.width - TRACK.height : 0;

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX }],
                transitionProperty: 'transform',
                transitionDuration: 140,
              },
            ]}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { ...TRACK, borderRadius: radii.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.card,
  },
}));
