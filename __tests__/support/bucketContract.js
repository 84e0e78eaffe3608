import {randomUUID} from 'node:crypto';

const CONTENT = 'still waters';
const FILE = {contentType: 'image/jpeg', bytes: CONTENT.length};

/** Declares the tests of what the media functions assume of the bucket that `getBucket` returns. */
export function testBucketContract(getBucket) {
  let bucket;
  let key;

  async function putObject({
    body = CONTENT,
    contentType = FILE.contentType,
    targetKey = key,
  } = {}) {
    const url = await bucket.signUploadUrl(key, FILE);
    const {status} = await fetch(url.replace(key, targetKey), {
      method: 'PUT',
      headers: {'Content-Type': contentType},
      body,
    });
    return status;
  }

  beforeEach(() => {
    bucket = getBucket();
    key = `contract-test/${randomUUID()}.jpg`;
  });
  afterEach(() => bucket.deleteObject(key));

  test('a signed download returns what a signed upload stored', async () => {
    await putObject();

    const response = await fetch(await bucket.signDownloadUrl(key));

    expect(await response.text()).toBe(CONTENT);
    expect(response.headers.get('Content-Type')).toBe(FILE.contentType);
  });

  test('a signed download serves a byte range', async () => {
    await putObject();

    const response = await fetch(await bucket.signDownloadUrl(key), {
      headers: {Range: 'bytes=6-11'},
    });

    expect(await response.text()).toBe('waters');
  });

  test('getObjectSize returns the stored size', async () => {
    await putObject();

    expect(await bucket.getObjectSize(key)).toBe(FILE.bytes);
  });

  test.each([
    ['is larger than was signed', {body: CONTENT.repeat(100)}],
    ['is smaller than was signed', {body: 'still'}],
    ['has another content type', {contentType: 'text/html'}],
    ['has another key', {targetKey: 'contract-test/other.jpg'}],
  ])('rejects an upload that %s', async (_description, options) => {
    expect(await putObject(options)).toBe(403);
    expect(await bucket.getObjectSize(key)).toBeNull();
  });

  test('rejects a download without a signature', async () => {
    await putObject();
    const [unsignedUrl] = (await bucket.signDownloadUrl(key)).split('?');

    expect((await fetch(unsignedUrl)).status).toBe(403);
  });

  test('deleteObject removes the object', async () => {
    await putObject();

    await bucket.deleteObject(key);

    expect(await bucket.getObjectSize(key)).toBeNull();
  });
}
