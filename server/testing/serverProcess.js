import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { httpClient } from './httpClient.js';
import { until } from './until.js';

const MAIN = path.join(import.meta.dirname, '../main.js');

/** Runs the operator's command. `wrapper` is a program and arguments to run it under. */
export function spawnCommand(env, args = [], wrapper = []) {
  const [program, ...rest] = [...wrapper, process.execPath, MAIN, ...args];
  const child = spawn(program, rest, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  const lines = [];
  const readers = [child.stdout, child.stderr].map((input) => createInterface({ input }));
  for (const reader of readers) reader.on('line', (line) => lines.push(line));
  const exited = once(child, 'close').then(([code]) => ({ code, output: lines.join('\n') }));
  return { child, lines, stdout: readers[0], exited };
}

/** The server in a process of its own. `stop(signal)` resolves to `{code, output}`. */
export async function startServerProcess(env, wrapper) {
  const { child, lines, stdout, exited } = spawnCommand(env, [], wrapper);
  const url = await new Promise((resolve, reject) => {
    stdout.on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exited.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
  });
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, pid: child.pid, lines, stop, ...httpClient(url) };
}

/** Signs in as a user does, with the code that the server prints, and returns the token. */
export async function signInByEmail(server, email) {
  await server.post('/auth/email-code', { email });
  const code = await until(
    () => server.lines.findLast((line) => line.includes(email))?.match(/\d{6}$/)[0]
  );
  return (await server.post('/auth/verify', { email, code })).body.token;
}
