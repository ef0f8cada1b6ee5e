import type { ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { lightTheme, spacing } from '@/constants/theme';

import { BillingSection } from './billing-section';
import { DataSourceSection } from './data-source-section';
import { PushSection } from './push-section';

/** It renders outside the app's providers, so it is always in English and in the light theme. */
export function ControlPanel({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Modal onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              Stand-ins
            </Text>
            <BillingSection />
            <DataSourceSection />
            {Platform.OS === 'web' && <PushSection />}
          </ScrollView>
          <Button label="Close control panel" onPress={onClose} style={styles.close} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: lightTheme.colors.background },
  content: { padding: spacing.gutter },
  close: { margin: spacing.gutter },
});
