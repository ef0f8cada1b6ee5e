import { Image, type ImageLoadEventData } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** A thumbnail that opens the whole image. The image is never written to the disk cache. */
export function ScreenshotPreview({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(0.5);

  function measureImage({ source }: ImageLoadEventData): void {
    setAspectRatio(source.width / source.height);
  }

  return (
    <>
      <Touchable label={t('preview.open')} onPress={() => setIsOpen(true)} style={styles.frame}>
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentPosition="top"
          onLoad={measureImage}
          style={styles.thumbnail}
        />
        <View style={styles.zoomMark}>
          <Icon name="zoom-in" size={16} tone="onPrimary" />
        </View>
      </Touchable>
      <BottomSheet visible={isOpen} title={t('preview.title')} onClose={() => setIsOpen(false)}>
        <Image
          source={{ uri }}
          alt={t('preview.title')}
          cachePolicy="none"
          style={[styles.fullImage, { aspectRatio }]}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: 76,
    height: 102,
    borderWidth: 1,
    borderColor: colors.inactive,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  thumbnail: { flex: 1 },
  zoomMark: {
    position: 'absolute',
    right: spacing.xxs,
    bottom: spacing.xxs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  fullImage: { width: '100%', borderRadius: radii.tile },
}));
