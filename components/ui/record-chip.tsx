import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Hue } from '@/constants/theme';

import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface RecordChipProps {
  icon: IconName;
  hue: Hue;
  headline: string;
  kindLabel: string;
}

export function RecordChip({ icon, hue, headline, kindLabel }: RecordChipProps): ReactElement {
  return (
    <Card padded={false} style={styles.chip}>
      <IconTile icon={icon} hue={hue} size={38} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={1}>
          {headline}
        </Text>
        <Text variant="label" tone="secondary" numberOfLines={1}>
          {kindLabel}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    paddingRight: spacing.md,
  },
  texts: { flexShrink: 1 },
});
