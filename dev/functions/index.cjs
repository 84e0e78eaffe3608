const {createFunctions} = require('../../functions/createFunctions.js');
const {createS3Bucket} = require('../../functions/media/s3Bucket.js');
const {getBucketEnvironment} = require('../bucket/settings.mjs');

module.exports = createFunctions({
  mediaBucket: createS3Bucket(getBucketEnvironment()),
});
