import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/people/person-avatar';
import { IconTile } from '@/components/ui/icon-tile';
import type { RankingCard } from '@/lib/insights/insight-types';

import { CardHeadline, CardPill, CardRows } from './card-parts';

export function PlacesContent({ card }: { card: RankingCard }): ReactElement {
  const { t } = useTranslation('insights');

  return (
    <>
      <CardHeadline caption={t('cards.places.caption')}>{card.topItems[0]?.name}</CardHeadline>
      <CardPill
        gradient="places"
        icon="place"
        label={t('cards.places.total', { count: card.itemCount })}
      />
      <CardRows
        rows={card.topItems.map(({ id, name, entryCount }, index) => ({
          id,
          tile: <IconTile text={String(index + 1)} hue="teal" />,
          title: name,
          value: entryCount,
          valueLabel: t('counts.visits', { count: entryCount }),
        }))}
      />
    </>
  );
}

export function PeopleContent({ card }: { card: RankingCard }): ReactElement {
  const { t } = useTranslation('insights');

  return (
    <>
      <CardHeadline caption={t('cards.people.caption')}>
        {t('counts.peopleCount', { count: card.itemCount })}
      </CardHeadline>
      <CardPill
        gradient="people"
        icon="favorite"
        label={t('cards.people.mostSeen', { name: card.topItems[0]?.name })}
      />
      <CardRows
        rows={card.topItems.map(({ id, name, entryCount }) => ({
          id,
          tile: <PersonAvatar name={name} />,
          title: name,
          value: entryCount,
          valueLabel: t('counts.times', { count: entryCount }),
        }))}
      />
    </>
  );
}
