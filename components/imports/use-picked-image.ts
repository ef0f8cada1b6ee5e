import { useEffect, useState } from 'react';

import { useToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import { translateErrorCode } from '@/lib/i18n/translate-error';

interface PickedImage {
  imageUri: string | null;
  /** Returns the new URI, or null when nothing was picked. */
  pickImage: () => Promise<string | null>;
}

/** Holds the picker's copy of an image, and deletes it when it is replaced or the screen closes. */
export function usePickedImage(): PickedImage {
  const { files } = useServices();
  const showToast = useToast();
  const [imageUri, setImageUri] = useState<string | null>(null);

  useEffect(() => {
    if (!imageUri) {
      return undefined;
    }
    // The system may have cleared the copy from its cache already.
    return () => void files.deleteFile(imageUri).catch(() => undefined);
  }, [files, imageUri]);

  async function pickImage(): Promise<string | null> {
    try {
      const pickedUri = await files.pickImage();
      setImageUri(pickedUri ?? imageUri);
      return pickedUri;
    } catch {
      showToast({ variant: 'error', message: translateErrorCode('image_unreadable') });
      return null;
    }
  }

  return { imageUri, pickImage };
}
