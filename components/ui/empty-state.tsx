import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

import { Button } from './button';
import { NotebookIllustration, type IllustrationTile } from './notebook-illustration';
import { Text } from './text';

interface EmptyStateAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** The icons around the notebook, to suit the screen's subject. */
  tiles?: readonly IllustrationTile[];
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({
  title,
  message,
  tiles,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <NotebookIllustration tiles={tiles} />
      <Text role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" size="medium" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  action: { minWidth: 220, marginTop: spacing.md },
});
