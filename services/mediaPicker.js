import {launchImageLibraryAsync} from 'expo-image-picker';

/**
 * Opens the system picker, which needs no permission, and resolves a temporary
 * copy, `{kind, uri, contentType}`, of each chosen file.
 */
export async function pickMedia({hasVideo, selectionLimit}) {
  const {assets} = await launchImageLibraryAsync({
    mediaTypes: hasVideo ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    orderedSelection: true,
    // iOS then converts HEVC, which not every other device can play.
    preferredAssetRepresentationMode: 'compatible',
  });
  return (assets ?? []).map(({type, uri, mimeType}) => ({
    kind: type === 'video' ? 'video' : 'image',
    uri,
    contentType: mimeType,
  }));
}
