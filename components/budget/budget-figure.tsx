import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

interface BudgetFigureProps {
  label: string;
  amount: string;
  align?: 'left' | 'right';
  action: { label: string; icon: IconName; onPress: () => void } | null;
}

export function BudgetFigure({
  label,
  amount,
  align = 'left',
  action,
}: BudgetFigureProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const style = [styles.figure, align === 'right' && !hasLargeText && styles.rightAligned];
  const content = (
    <>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View style={styles.amount}>
        <Text tabular weight="semibold">
          {amount}
        </Text>
        {action && <Icon name={action.icon} size={16} tone="accent" />}
      </View>
    </>
  );

  return action ? (
    <Touchable
      label={[label, amount, action.label].join(', ')}
      style={style}
      onPress={action.onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'center', minHeight: sizes.touchTarget },
  rightAligned: { alignItems: 'flex-end' },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
