/** A Jest setup file that appends each HTTP request of a test to `REQUEST_LOG_PATH`, as a line of JSON. */
/* eslint-env jest, node */
import {appendFileSync} from 'node:fs';

const sendRequest = global.fetch;
let testIndex = 0;

beforeEach(() => {
  testIndex += 1;
});

global.fetch = async (url, options) => {
  const response = await sendRequest(url, options);
  const request = {
    testIndex,
    testName: expect.getState().currentTestName,
    url,
    options,
    status: response.status,
  };
  appendFileSync(process.env.REQUEST_LOG_PATH, `${JSON.stringify(request)}\n`);
  return response;
};
