import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

interface DenialNoteProps {
  title: string;
  style?: StyleProp<ViewStyle>;
}

export function DenialNote({ title, style }: DenialNoteProps): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <View style={style}>
      <Banner
        variant="warning"
        icon="lock-outline"
        title={title}
        message={t('sources.deniedHint')}
      />
      <Button
        variant="text"
        size="medium"
        label={t('sources.openSettings')}
        onPress={() => void Linking.openSettings()}
      />
    </View>
  );
}
