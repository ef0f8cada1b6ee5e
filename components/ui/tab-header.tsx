import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  /** `IconButton`s shown before the settings button. */
  actions?: ReactNode;
}

export function TabHeader({ title, leading, actions }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
      <IconButton
        icon="settings"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  leading: { marginRight: spacing.sm },
  title: { flex: 1 },
});
