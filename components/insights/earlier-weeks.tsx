import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { WeekPreview } from '@/lib/insights/insight-types';

import { LockedRow } from './locked-row';
import { WeekRow } from './week-row';

/** `weeks` is null when the server withholds them. */
export function EarlierWeeks({ weeks }: { weeks: WeekPreview[] | null }): ReactElement | null {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();

  if (weeks?.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('history.earlier')} />
      {weeks ? (
        <ListGroup>
          {weeks.map((week) => (
            <WeekRow key={week.period.from} week={week} />
          ))}
          <ListRow
            chevron
            title={t('history.title')}
            titleTone="accent"
            leading={<IconTile icon="history" hue="blue" />}
            onPress={() => navigation.navigate('WeeklyHistory')}
          />
        </ListGroup>
      ) : (
        <LockedRow title={t('history.locked.title')} subtitle={t('history.locked.message')} />
      )}
    </View>
  );
}
