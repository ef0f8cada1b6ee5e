import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, type Accent } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface IconTileProps {
  icon?: IconName;
  /** Shown when there is no `icon`: an initial or a currency symbol. */
  text?: string;
  hue: Accent;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  text,
  hue,
  size = sizes.tile,
  round = false,
}: IconTileProps): ReactElement {
  const hueColors = useTheme().hues[hue];
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? radii.pill : (size * radii.tile) / sizes.tile,
  };

  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: hueColors.tile }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.56)} color={hueColors.icon} />
      ) : (
        <Text
          variant={text && text.length > 2 ? 'tab' : 'heading'}
          weight="semibold"
          color={hueColors.icon}
          allowFontScaling={false}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
