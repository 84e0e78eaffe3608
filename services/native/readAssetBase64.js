import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

/** Resolves with the bytes of the bundled `assetModule`, in Base64. */
export async function readAssetBase64(assetModule) {
  const {localUri} = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).base64();
}
