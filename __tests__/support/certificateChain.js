import {generateKeyPairSync, sign, X509Certificate} from 'node:crypto';

import {KJUR} from 'jsrsasign';

const CA_EXTENSION = {extname: 'basicConstraints', cA: true};

// Apple's library requires these extensions on the intermediate and the leaf.
const INTERMEDIATE_EXTENSION = {
  extname: '1.2.840.113635.100.6.2.1',
  extn: '0500',
};
const LEAF_EXTENSION = {extname: '1.2.840.113635.100.6.11.1', extn: '0500'};

function createCertificate({name, extensions, issuer}) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  const base64 = new X509Certificate(certificate.getPEM()).raw.toString(
    'base64',
  );
  return {name, privateKey, base64};
}

/** Returns `{leaf, intermediate, root}` with the structure of the App Store's chain. */
export function createCertificateChain() {
  const root = createCertificate({
    name: 'Test Root',
    extensions: [CA_EXTENSION],
  });
  const intermediate = createCertificate({
    name: 'Test Intermediate',
    extensions: [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    issuer: root,
  });
  const leaf = createCertificate({
    name: 'Test Leaf',
    extensions: [LEAF_EXTENSION],
    issuer: intermediate,
  });
  return {leaf, intermediate, root};
}

export function signJws(payload, {leaf, intermediate, root}) {
  const header = {
    alg: 'ES256',
    x5c: [leaf.base64, intermediate.base64, root.base64],
  };
  const signingInput = [header, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signingInput), {
    key: leaf.privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${signingInput}.${signature.toString('base64url')}`;
}
