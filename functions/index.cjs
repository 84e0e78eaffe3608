// CommonJS, because an ES module must name each of its exports.
const {createFunctions} = require('./createFunctions.js');

module.exports = createFunctions({});
