export const BUCKET_PORT = 9190;

/** Returns the variables that direct `createS3Bucket` to the fake bucket server. */
export function getBucketEnvironment(port = BUCKET_PORT) {
  return {
    MEDIA_ENDPOINT: `http://127.0.0.1:${port}/media`,
    MEDIA_ACCESS_KEY_ID: 'development',
    MEDIA_SECRET_ACCESS_KEY: 'development',
  };
}
