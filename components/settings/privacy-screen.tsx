import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { spacing } from '@/constants/theme';

const TOPICS = [
  { key: 'storage', icon: 'cloud-done', hue: 'blue' },
  { key: 'secrets', icon: 'visibility-off', hue: 'purple' },
  { key: 'assistant', icon: 'psychology', hue: 'teal' },
  { key: 'media', icon: 'mic', hue: 'pink' },
  { key: 'notifications', icon: 'notifications', hue: 'orange' },
  { key: 'control', icon: 'tune', hue: 'indigo' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenBody>
        <Banner icon="verified-user" title={t('headline')} message={t('intro')} />
        <ListGroup>
          {TOPICS.map(({ key, icon, hue }) => (
            <ListRow
              key={key}
              title={t(`${key}.title`)}
              subtitle={t(`${key}.body`)}
              leading={<IconTile icon={icon} hue={hue} />}
              style={styles.topic}
            />
          ))}
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start', paddingVertical: spacing.md },
});
