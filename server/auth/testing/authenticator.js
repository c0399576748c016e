import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT_AND_VERIFIED = 0x05;
const HOLDS_CREDENTIAL = 0x40;

const sha256 = (data) => createHash('sha256').update(data).digest();
const text = (bytes) => Buffer.from(bytes).toString('base64url');

function coseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const [xBytes, yBytes] = [x, y].map((value) => Buffer.from(value, 'base64url'));
  const fields = { 1: 2, 3: -7, '-1': 1, '-2': xBytes, '-3': yBytes };
  return isoCBOR.encode(new Map(Object.entries(fields).map(([k, value]) => [Number(k), value])));
}

/** One passkey in software, laid out as WebAuthn says. Each call gives a request body. */
export function createAuthenticator(usualOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(32);
  const clientData = (type, challenge, origin) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const body = (response) => ({
    credential: { id: text(id), rawId: text(id), type: 'public-key', response },
  });

  return {
    create({ rp, challenge }, origin = usualOrigin) {
      const authData = Buffer.concat([
        header(rp.id, PRESENT_AND_VERIFIED | HOLDS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        coseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return body({
        clientDataJSON: text(clientData('webauthn.create', challenge, origin)),
        attestationObject: text(isoCBOR.encode(attestation)),
      });
    },
    sign({ rpId, challenge }, origin = usualOrigin) {
      const authData = header(rpId, PRESENT_AND_VERIFIED);
      const client = clientData('webauthn.get', challenge, origin);
      return body({
        clientDataJSON: text(client),
        authenticatorData: text(authData),
        signature: text(sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey)),
      });
    },
  };
}
