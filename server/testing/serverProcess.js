import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { httpClient } from './httpClient.js';

const MAIN = path.join(import.meta.dirname, '../main.js');

/** Runs the operator's command. */
export function spawnCommand(env, args = []) {
  const child = spawn(process.execPath, [MAIN, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const lines = [];
  const readers = [child.stdout, child.stderr].map((input) => createInterface({ input }));
  for (const reader of readers) reader.on('line', (line) => lines.push(line));
  const exited = once(child, 'close').then(([code]) => ({ code, output: lines.join('\n') }));
  return { child, lines, stdout: readers[0], exited };
}

/** The server in a process of its own. `stop(signal)` resolves to `{code, output}`. */
export async function startServerProcess(env) {
  const { child, lines, stdout, exited } = spawnCommand(env);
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

/** The most memory that a process has held, in MB. Linux only. */
export const peakMemoryOf = ({ pid }) =>
  (Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`))[1]) * 1024) / 1e6;

/** The processor time that a process has used, in milliseconds. Linux only. */
export function processorTimeOf({ pid }) {
  const [userTicks, systemTicks] = readFileSync(`/proc/${pid}/stat`, 'utf8').split(' ').slice(13);
  return (Number(userTicks) + Number(systemTicks)) * 10;
}
