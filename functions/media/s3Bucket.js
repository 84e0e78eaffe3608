import {AwsClient} from 'aws4fetch';

const UPLOAD_URL_SECONDS = 15 * 60;
const DOWNLOAD_URL_SECONDS = 60 * 60;
const RETRY_COUNT = 2;

/**
 * Returns the client of the S3-protocol bucket whose URL is `MEDIA_ENDPOINT`,
 * or null if `environment` does not configure one.
 */
export function createS3Bucket(environment) {
  const {
    MEDIA_ENDPOINT: endpoint,
    MEDIA_REGION: region,
    MEDIA_ACCESS_KEY_ID: accessKeyId,
    MEDIA_SECRET_ACCESS_KEY: secretAccessKey,
  } = environment;
  if (!endpoint || !accessKeyId || !secretAccessKey) {
    return null;
  }
  const client = new AwsClient({
    service: 's3',
    region,
    accessKeyId,
    secretAccessKey,
    retries: RETRY_COUNT,
  });

  function createRequest({method, key, headers, expirySeconds = 60}) {
    return [
      `${endpoint.replace(/\/$/, '')}/${key}?X-Amz-Expires=${expirySeconds}`,
      // Without allHeaders, Content-Length and Content-Type are not signed.
      {method, headers, aws: {signQuery: true, allHeaders: true}},
    ];
  }

  async function signUrl(options) {
    const {url} = await client.sign(...createRequest(options));
    return url;
  }

  async function sendRequest(method, key) {
    const response = await client.fetch(...createRequest({method, key}));
    if (!response.ok && response.status !== 404) {
      throw new Error(`${method} ${key} returned HTTP ${response.status}`);
    }
    return response;
  }

  return {
    /** The URL accepts only a body of exactly `bytes` and `contentType`. */
    signUploadUrl: (key, {contentType, bytes}) =>
      signUrl({
        method: 'PUT',
        key,
        headers: {'Content-Type': contentType, 'Content-Length': bytes},
        expirySeconds: UPLOAD_URL_SECONDS,
      }),
    signDownloadUrl: (key) =>
      signUrl({method: 'GET', key, expirySeconds: DOWNLOAD_URL_SECONDS}),

    /** Resolves null if the object does not exist. */
    async getObjectSize(key) {
      const {ok, headers} = await sendRequest('HEAD', key);
      return ok ? Number(headers.get('Content-Length')) : null;
    },
    async deleteObject(key) {
      await sendRequest('DELETE', key);
    },
  };
}
