import {createS3Bucket} from '../../functions/media/s3Bucket';
import {testBucketContract} from '../support/bucketContract';

const bucket = createS3Bucket(process.env);
if (!bucket) {
  throw new Error(
    'Set MEDIA_ENDPOINT, MEDIA_ACCESS_KEY_ID and MEDIA_SECRET_ACCESS_KEY. See docs/media.md.',
  );
}

describe('the bucket at MEDIA_ENDPOINT', () => {
  testBucketContract(() => bucket);
});
