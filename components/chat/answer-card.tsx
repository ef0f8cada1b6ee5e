import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { MiniBarChart } from '@/components/ui/mini-bar-chart';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import type { ApiSchemas } from '@/lib/api/api-client';

import { AnswerFigure } from './answer-figure';

const BAR_COLUMN_WIDTH = 52;

interface AnswerCardProps {
  card: ApiSchemas['AnswerCard'];
  text?: string;
}

function SourcesLink({
  title,
  sources,
}: {
  title: string;
  sources: ApiSchemas['AnswerSources'];
}): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { recordType, recordCount, recordIds } = sources;
  const label = t(`sources.${recordType}`, { count: recordCount });

  function openSources(): void {
    if (recordType === 'account') {
      navigation.navigate('Accounts');
    } else {
      navigation.navigate('SourceRecords', { title, recordIds, recordCount });
    }
  }

  return (
    <>
      <Divider />
      <Touchable label={label} onPress={openSources} style={styles.sources}>
        <Icon name="receipt-long" size={18} tone="accent" />
        <Text variant="small" weight="semibold" tone="accent" style={styles.sourcesLabel}>
          {label}
        </Text>
        <Icon name="chevron-right" size={20} />
      </Touchable>
    </>
  );
}

export function AnswerCard({ card, text }: AnswerCardProps): ReactElement {
  const categories = useCategories();
  const { figure, caption, categoryId, bars, sources } = card;
  const title = [card.label, card.period?.label].filter(Boolean).join(' · ');

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.body}>
        {text ? <Text selectable>{text}</Text> : null}
        <View style={styles.summary}>
          <View style={styles.figure}>
            <Text variant="small" weight="medium" tone="secondary">
              {title}
            </Text>
            <AnswerFigure figure={figure} />
            {caption ? (
              <Text variant="small" tone="secondary">
                {caption}
              </Text>
            ) : null}
          </View>
          {bars.length > 0 && (
            <MiniBarChart
              label={bars.map(({ label, valueLabel }) => `${label}: ${valueLabel}`).join(', ')}
              bars={bars}
              hue={categoryId ? categories.getTopLevelCategory(categoryId).hue : undefined}
              style={[styles.chart, { flexBasis: bars.length * BAR_COLUMN_WIDTH }]}
            />
          )}
        </View>
      </View>
      {sources && sources.recordCount > 0 && <SourcesLink title={title} sources={sources} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderBottomLeftRadius: 6 },
  body: { gap: spacing.md, padding: spacing.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
  chart: { flexGrow: 1, maxWidth: '100%' },
  sources: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  sourcesLabel: { flex: 1 },
});
