import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

interface PeriodSwitcherProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onShift: (offset: -1 | 1) => void;
}

export function PeriodSwitcher({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onShift,
}: PeriodSwitcherProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="button"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
