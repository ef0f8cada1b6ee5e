import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files } from '../files';

export const deviceFiles: Files = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // The server reads no HEIC. iOS converts it in this mode, and Android at any quality below 1.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: 0.95,
    });
    return assets?.[0]?.uri ?? null;
  },
  openUpload: async (uri) => new File(uri),
  deleteFile: async (uri) => new File(uri).delete(),
  async shareTextFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(message) {
    await Share.share({ message });
  },
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
