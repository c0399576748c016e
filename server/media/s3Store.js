import { AwsClient } from 'aws4fetch';
import { refusal } from './messages.js';

const TIMEOUT_MS = 15_000;

/** A Request stops following its signal once it is garbage collected, so the signal holds it. */
class AbortableClient extends AwsClient {
  async sign(input, init) {
    const request = await super.sign(input, init);
    init.signal.addEventListener('abort', () => request);
    return request;
  }
}

/** Objects in an S3-compatible bucket: `https://KEY:SECRET@host/bucket[/folder][?region=…]`. */
export function s3Store(s3Url, timeoutMs = TIMEOUT_MS) {
  const { origin, pathname, username, password, searchParams } = new URL(s3Url);
  const folder = origin + pathname.replace(/\/$/, '');
  const client = new AbortableClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region: searchParams.get('region') ?? 'us-east-1',
    retries: 2,
  });

  async function send(method, name, body) {
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await client.fetch(`${folder}/${name}`, { method, body, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.ok) return bytes;
      // The rest of an error's body can repeat the request's signature.
      const code = /<Code>(\w+)<\/Code>/.exec(bytes)?.[1];
      if (code === 'NoSuchKey') return null;
      throw new Error(`S3 answered ${method} with ${response.status} ${code}`);
    } catch (error) {
      throw refusal(503, 'storage_unavailable', { cause: error.cause ?? error });
    }
  }

  return {
    write: (name, bytes) => send('PUT', name, bytes),
    read: (name) => send('GET', name),
    remove: (name) => send('DELETE', name),
  };
}
