import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { ImagePicker, PickedFile } from './types';

function listPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
  }));
}

export const imagePicker: ImagePicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  openSystemSettings: openSettings,
  takePhoto: async () =>
    listPickedFiles(await launchCameraAsync({ mediaTypes: ['images'] }))[0] ?? null,
  pickImages: async (selectionLimit) =>
    listPickedFiles(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        // Otherwise iOS returns HEIC, which many recipients cannot open.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),
  getPendingPhoto: async () => {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (listPickedFiles(result)[0] ?? null) : null;
  },
};
