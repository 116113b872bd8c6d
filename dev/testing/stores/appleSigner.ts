import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

/** Apple's library requires these extensions. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface CertifiedKey {
  name: string;
  privateKey: string;
  certificate: Buffer;
}

export interface AppleSigner {
  root: CertifiedKey;
  signPayload(payload: object): string;
}

function createCertifiedKey(name: string, issuer?: CertifiedKey, oid?: string): CertifiedKey {
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: oid !== LEAF_OID },
      ...(oid ? [{ extname: oid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, certificate: new X509Certificate(pem).raw };
}

/** Signs JWS payloads with a new certificate chain that has the structure of Apple's. */
export function createAppleSigner(): AppleSigner {
  const root = createCertifiedKey('Test root');
  const intermediate = createCertifiedKey('Test intermediate', root, INTERMEDIATE_OID);
  const leaf = createCertifiedKey('Test leaf', intermediate, LEAF_OID);
  const x5c = [leaf, intermediate, root].map(key => key.certificate.toString('base64'));
  return {
    root,
    signPayload(payload) {
      const content = [{ alg: 'ES256', x5c }, payload]
        .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
