import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';

const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL;

/** Terms shows only when EXPO_PUBLIC_TERMS_URL is set. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {TERMS_URL ? (
        <Button
          variant="text"
          size="small"
          label={t('terms')}
          onPress={() => void Linking.openURL(TERMS_URL)}
        />
      ) : null}
      <Button
        variant="text"
        size="small"
        label={t('title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
