// CommonJS, because an ES module must name each of its exports.
const {defineSecret} = require('firebase-functions/params');

const {createModelClient} = require('./assistant/modelClient.js');
const {createReceiptVerifier} = require('./billing/receiptVerifier.js');
const {createFunctions} = require('./createFunctions.js');
const {createS3Bucket} = require('./media/s3Bucket.js');

module.exports = createFunctions({
  receiptVerifier: createReceiptVerifier(process.env),
  billingSecrets: [defineSecret('APP_STORE_PRIVATE_KEY')],
  mediaBucket: createS3Bucket(process.env),
  mediaSecrets: [defineSecret('MEDIA_SECRET_ACCESS_KEY')],
  modelClient: createModelClient(process.env),
  modelSecrets: [defineSecret('MODEL_API_KEY')],
});
