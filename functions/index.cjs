// CommonJS, because an ES module must name each of its exports.
const {defineSecret} = require('firebase-functions/params');

const {createFunctions} = require('./createFunctions.js');
const {createS3Bucket} = require('./media/s3Bucket.js');

module.exports = createFunctions({
  mediaBucket: createS3Bucket(process.env),
  mediaSecrets: [defineSecret('MEDIA_SECRET_ACCESS_KEY')],
});
