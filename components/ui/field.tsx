import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

export interface FieldProps {
  label: string;
  /** A translated message. */
  error?: string;
  hint?: string;
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="small" weight="semibold" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="small" tone="secondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" aria-live="polite" variant="small" tone="danger" style={styles.text}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  text: { paddingHorizontal: spacing.xxs },
});
