const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;
const VIDEO_FILE_PATTERN = /^[^?#]+\.(mp4|m4v|mov|webm|m3u8)([?#]|$)/i;

// These sites refuse to be framed, except at their player URLs.
const EMBED_RULES = [
  {
    pattern:
      /^https:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube\.com\/(?:shorts\/|live\/|watch\?(?:.*&)?v=))([\w-]+)/i,
    getPlayerUrl: ([, videoId]) =>
      `https://www.youtube-nocookie.com/embed/${videoId}`,
  },
  {
    pattern:
      /^https:\/\/(?:www\.)?vimeo\.com\/(\d+)(?:\/([\da-f]+))?\/?(?:[?#]|$)/i,
    // The link of an unlisted video ends in its privacy hash.
    getPlayerUrl: ([, videoId, hash]) =>
      `https://player.vimeo.com/video/${videoId}${hash ? `?h=${hash}` : ''}`,
  },
];

export function isHttpsUrl(url) {
  return HTTPS_URL_PATTERN.test(url);
}

export function isVideoFileUrl(url) {
  return VIDEO_FILE_PATTERN.test(url);
}

/** Returns the player URL of a video site's page, or any other `url` unchanged. */
export function getEmbedUrl(url) {
  const rule = EMBED_RULES.find(({pattern}) => pattern.test(url));
  return rule ? rule.getPlayerUrl(url.match(rule.pattern)) : url;
}
