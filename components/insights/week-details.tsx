import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/person-avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RowAmounts } from '@/components/ui/row-amounts';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { useLocale } from '@/hooks/use-locale';
import type { WeekDetails, WeeklySummary } from '@/lib/insights/insight-types';
import { formatMoney } from '@/lib/money/format-money';

import { DiscoveryCard } from './discovery-card';

interface WeekDetailSectionsProps {
  summary: WeeklySummary;
  details: WeekDetails;
}

export function WeekDetailSections({ summary, details }: WeekDetailSectionsProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { categories, people, moreDiscoveries } = details;

  return (
    <>
      {categories.length > 0 && (
        <View>
          <SectionHeader title={t('details.categories')} />
          <ListGroup>
            {categories.map((total) => (
              <CategoryRow key={total.categoryId} summary={summary} total={total} />
            ))}
          </ListGroup>
        </View>
      )}
      {people.length > 0 && (
        <View>
          <SectionHeader title={t('details.people')} />
          <ListGroup>
            {people.map(({ id, name, entryCount }) => (
              <ListRow
                key={id}
                chevron
                title={name}
                value={t('counts.times', { count: entryCount })}
                leading={<PersonAvatar name={name} />}
                onPress={() => navigation.navigate('Person', { personId: id })}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {moreDiscoveries.length > 0 && (
        <View>
          <SectionHeader title={t('details.discoveries')} />
          <View style={styles.discoveries}>
            {moreDiscoveries.map((discovery) => (
              <DiscoveryCard key={discovery.text} showsBars discovery={discovery} />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

interface CategoryRowProps {
  summary: WeeklySummary;
  total: WeekDetails['categories'][number];
}

function CategoryRow({ summary, total }: CategoryRowProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const locale = useLocale();
  const { id, name, icon, hue } = useCategories().getCategory(total.categoryId);
  const { currency, period, isInProgress } = summary;
  const amount = formatMoney({ amountMinor: total.amountMinor, currency }, locale);
  const subtitle = t(isInProgress ? 'week.sameDaysBefore' : 'week.before', {
    value: formatMoney({ amountMinor: total.previousAmountMinor, currency }, locale),
  });

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      label={[name, amount, subtitle].join(', ')}
      leading={<IconTile icon={icon} hue={hue} />}
      amounts={<RowAmounts amount={amount} />}
      onPress={() =>
        navigation.navigate('TransactionList', { title: name, categoryId: id, ...period })
      }
    />
  );
}

const styles = StyleSheet.create({
  discoveries: { gap: spacing.cardGap },
});
