import {escapeAttribute} from '../html/escape';
import {getEmbedUrl, isVideoFileUrl} from './addresses';
import {CONTENT_POLICY_TAG} from './contentPolicy';

/** Returns the web view source that plays `url`: a media file or a site's player. */
export function createVideoSource(url) {
  if (!isVideoFileUrl(url)) {
    return {uri: getEmbedUrl(url)};
  }
  return {
    html: `
      ${CONTENT_POLICY_TAG}
      <style>
        body {margin: 0}
        video {position: fixed; width: 100%; height: 100%}
      </style>
      <video src="${escapeAttribute(url)}" controls autoplay playsinline></video>`,
  };
}
