import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';

import { ScreenshotPreview } from './screenshot-preview';

export function ScreenshotCard({
  imageUri,
  children,
}: {
  imageUri: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.content}>{children}</View>
      <ScreenshotPreview uri={imageUri} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
