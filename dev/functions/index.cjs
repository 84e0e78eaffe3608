const {createModelClient} = require('../../functions/assistant/modelClient.js');
const {createFunctions} = require('../../functions/createFunctions.js');
const {createS3Bucket} = require('../../functions/media/s3Bucket.js');
const {getBucketEnvironment} = require('../bucket/settings.mjs');
const {createFakeModelClient} = require('./modelClient.js');
const {createFakeReceiptVerifier} = require('./receiptVerifier.js');

module.exports = createFunctions({
  receiptVerifier: createFakeReceiptVerifier(),
  mediaBucket: createS3Bucket(getBucketEnvironment()),
  modelClient: createModelClient(process.env) || createFakeModelClient(),
});
