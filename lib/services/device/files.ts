import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Files } from '../files';

/** On Android the receiving app reads a file after the share sheet has closed, so it is kept. */
const SHARED_DIRECTORY_NAME = 'shared';

function createSharedFile(name: string): File {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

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
    const file = createSharedFile(name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async shareImage(pngBase64) {
    const file = createSharedFile('deftera.png');
    file.write(pngBase64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};
