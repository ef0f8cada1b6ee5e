import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { NotebookIllustration } from '@/components/ui/notebook-illustration';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { getExamplePrice } from '@/lib/chat/example-price';
import { formatMoney } from '@/lib/money/format-money';

const EXAMPLES = [
  { key: 'several', icon: 'directions-run', hue: 'teal', dollars: 6 },
  { key: 'expense', icon: 'shopping-basket', hue: 'green', dollars: 64 },
  { key: 'question', icon: 'forum', hue: 'blue', dollars: 0 },
] as const;

interface ChatWelcomeProps {
  /** Takes the place of the introduction. */
  eveningCard: ReactElement | null;
  onSelectExample: (text: string) => void;
}

export function ChatWelcome({ eveningCard, onSelectExample }: ChatWelcomeProps): ReactElement {
  const { t } = useTranslation('chat');
  const locale = useLocale();
  const { mainCurrency: currency } = useSettings();
  const isCompact = useIsCompact();

  function formatExample({ key, dollars }: (typeof EXAMPLES)[number]): string {
    return t(`examples.${key}.text`, {
      amount: formatMoney(getExamplePrice(dollars, currency), locale, { trimsZeroDecimals: true }),
    });
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        {eveningCard ?? (
          <View style={styles.centered}>
            {!isCompact && <NotebookIllustration />}
            <Text
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              align="center"
              style={styles.title}
            >
              {t('welcome.title')}
            </Text>
            <Text tone="secondary" align="center" style={styles.message}>
              {t('welcome.message')}
            </Text>
          </View>
        )}
      </View>
      <SectionHeader title={t('welcome.examples')} />
      <View style={styles.examples}>
        {EXAMPLES.map((example) => (
          <Card key={example.key} padded={false}>
            <ListRow
              title={formatExample(example)}
              subtitle={t(`examples.${example.key}.hint`)}
              leading={<IconTile icon={example.icon} hue={example.hue} />}
              trailing={<Icon name="north-east" size={18} tone="accent" />}
              onPress={() => onSelectExample(formatExample(example))}
            />
          </Card>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  introduction: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  centered: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  examples: { gap: spacing.sm },
});
