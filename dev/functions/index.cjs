const {createFunctions} = require('../../functions/createFunctions.js');

module.exports = createFunctions({});
