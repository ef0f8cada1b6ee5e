import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

/** Stands in for content that needs Pro, and opens the paywall. */
export function LockedRow({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        chevron
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon="lock" hue="indigo" />}
        trailing={
          <View>
            <Badge label={t('pro')} hue="indigo" />
          </View>
        }
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
