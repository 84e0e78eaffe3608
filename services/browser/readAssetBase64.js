import {Asset} from 'expo-asset';

/** Resolves with the bytes of the bundled `assetModule`, in Base64. */
export async function readAssetBase64(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
