import {listStoragePaths} from '@streamside/functions/domain/media';

import {requireValidMedia} from '../../logic/media/mediaError';
import {listMetadataPatches} from '../../logic/media/videoMetadata';
import {createRecordId} from '../sync/recordId';

const PHOTO_DIMENSION = 2048;
const PROFILE_PHOTO_DIMENSION = 512;
const POSTER_DIMENSION = 960;

/** Encoding the pixels again also leaves all metadata behind. */
async function prepareImage({source, scope, services: {media}}) {
  const {uri, width, height} = await media.scaleImage(
    source.uri,
    scope.type === 'profile' ? PROFILE_PHOTO_DIMENSION : PHOTO_DIMENSION,
  );
  return {uri, contentType: 'image/jpeg', fields: {width, height}};
}

async function prepareVideo({source, services: {files, media}}) {
  const {contentType, maxDurationSec = Infinity} = source;
  const bytes = await files.getFileSize(source.uri);
  requireValidMedia({kind: 'video', contentType, bytes});
  const patches = await listMetadataPatches({
    size: bytes,
    readBytes: (position, length) =>
      files.readBytes(source.uri, position, length),
  });
  const {durationSec, poster} = await media.readVideo(
    source.uri,
    POSTER_DIMENSION,
  );
  return {
    uri: await files.patchFile(source.uri, patches),
    posterUri: poster.uri,
    contentType,
    fields: {
      width: poster.width,
      height: poster.height,
      // A recorder overruns maxDurationSec by the time that it takes to stop.
      durationSec: Math.max(
        1,
        Math.round(Math.min(durationSec, maxDurationSec)),
      ),
    },
  };
}

function prepareAudio({source: {uri, contentType, durationSec, waveform}}) {
  return {uri, contentType, fields: {durationSec, waveform}};
}

const PREPARERS = {
  image: prepareImage,
  video: prepareVideo,
  audio: prepareAudio,
};

/**
 * Stores `source`, a temporary file `{kind, uri, contentType}` from the camera,
 * the picker or the recorder, and resolves its attachment.
 */
export async function createAttachment({mediaStore, services, source, scope}) {
  const {clock, files} = services;
  const {kind} = source;
  const temporaryUris = [source.uri];
  try {
    const {uri, posterUri, contentType, fields} = await PREPARERS[kind]({
      source,
      scope,
      services,
    });
    temporaryUris.push(uri, posterUri);
    const id = createRecordId();
    const file = {id, uri, contentType, durationSec: fields.durationSec};
    const attachment = {
      ...fields,
      id,
      kind,
      createdAt: clock.getNow(),
      bytes: await files.getFileSize(uri),
      storagePath: await mediaStore.put(file, kind, scope),
    };
    if (posterUri) {
      const poster = {id, uri: posterUri, contentType: 'image/jpeg'};
      attachment.posterPath = await mediaStore.put(poster, 'image', scope);
    }
    return attachment;
  } finally {
    for (const uri of temporaryUris.filter(Boolean)) {
      await files.removeTemporaryFile(uri);
    }
  }
}

export async function removeAttachmentFiles(mediaStore, attachment) {
  for (const storagePath of listStoragePaths(attachment)) {
    await mediaStore.remove(storagePath);
  }
}

/** Resolves `{base64, width, height}` of a photo as a JPEG within `maxDimension`. */
export async function readPhoto({
  mediaStore,
  services: {files, media},
  attachment,
  maxDimension,
}) {
  const {uri, width, height} = await media.scaleImage(
    await mediaStore.getUrl(attachment.storagePath),
    maxDimension,
  );
  const base64 = await files.readBase64(uri);
  await files.removeTemporaryFile(uri);
  return {base64, width, height};
}
