import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/amount';
import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/gradient-card';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { Money } from '@/lib/money/money';

interface HeroAction {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  onPress: () => void;
}

interface BalanceHeroProps {
  caption: string;
  balance: Money;
  /** The first one is the main action. */
  actions: readonly HeroAction[];
  /** Shown under the balance. */
  children?: ReactNode;
}

export function BalanceHero({
  caption,
  balance,
  actions,
  children,
}: BalanceHeroProps): ReactElement {
  return (
    <GradientCard decorated gradient="balance">
      <Text variant="small" weight="medium" tone="onGradient">
        {caption}
      </Text>
      <Amount {...balance} variant="numberLarge" tone="onGradient" />
      {children}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            size="medium"
            variant={index === 0 ? 'onGradient' : 'onGradientTonal'}
            style={styles.action}
          />
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  action: { flexGrow: 1 },
});
