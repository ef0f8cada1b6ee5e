import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/use-local-query';
import { memoryNotes } from '@/lib/database/schema';

import { SettingsRow, SettingsSection } from './settings-section';

export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { data: noteCount } = useLocalQuery(['memoryNoteCount'], async (database) =>
    database.$count(memoryNotes),
  );

  return (
    <SettingsSection title={t('data.title')}>
      <SettingsRow
        icon="psychology"
        hue="teal"
        title={t('data.memory')}
        value={noteCount ? t('data.noteCount', { count: noteCount }) : undefined}
        onPress={() => navigation.navigate('Memory')}
      />
      <SettingsRow
        icon="people"
        hue="purple"
        title={t('data.people')}
        onPress={() => navigation.navigate('People')}
      />
      <SettingsRow
        icon="category"
        hue="yellow"
        title={t('data.categories')}
        onPress={() => navigation.navigate('Categories')}
      />
      <SettingsRow
        icon="download"
        hue="cyan"
        title={t('data.export')}
        onPress={() => navigation.navigate('Export')}
      />
      <SettingsRow
        icon="verified-user"
        hue="blue"
        title={t('data.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SettingsRow
        icon="delete-outline"
        hue="danger"
        title={t('data.deleteAccount')}
        titleTone="danger"
        chevron={false}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
