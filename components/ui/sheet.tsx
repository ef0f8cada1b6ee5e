import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { Header, type HeaderProps } from './header';
import { ScreenBody, type ScreenBodyProps } from './screen-body';

type SheetProps = Omit<HeaderProps, 'dismiss'> & ScreenBodyProps;

/** The root of a route that is registered with `SHEET_OPTIONS`. */
export function Sheet({
  title,
  center,
  onDismiss,
  action,
  gap = spacing.lg,
  ...bodyProps
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.sheet, { marginTop: insets.top + spacing.md }]}>
      <View style={styles.handle} />
      <Header title={title} center={center} dismiss="close" onDismiss={onDismiss} action={action} />
      <ScreenBody gap={gap} footerColor={colors.card} {...bodyProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
}));
