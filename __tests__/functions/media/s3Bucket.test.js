import {startBucketServer} from '../../../dev/bucket/bucketServer.mjs';
import {getBucketEnvironment} from '../../../dev/bucket/settings.mjs';
import {createS3Bucket} from '../../../functions/media/s3Bucket';
import {testBucketContract} from '../../support/bucketContract';

test('createS3Bucket returns null without MEDIA_ENDPOINT', () => {
  const environment = {...getBucketEnvironment(), MEDIA_ENDPOINT: ''};

  expect(createS3Bucket(environment)).toBeNull();
});

describe('against the fake bucket server', () => {
  let server;
  beforeAll(async () => {
    server = await startBucketServer({port: 0});
  });
  afterAll(() => server.stop());

  testBucketContract(() => createS3Bucket(getBucketEnvironment(server.port)));
});
