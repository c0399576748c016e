import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './paths.js';

// Only Node's own modules are used here, because this also runs before anything is installed.

export function start({ command, args = [], cwd = ROOT, env, stdio = 'inherit' }) {
  return spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio });
}

/** Runs a command to its end and keeps what it printed. */
export async function capture(description) {
  const child = start({ ...description, stdio: ['ignore', 'pipe', 'pipe'] });
  const chunks = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  const [exitCode] = await once(child, 'close');
  return { ok: exitCode === 0, output: Buffer.concat(chunks).toString() };
}

/** Runs a command quietly. If it fails, the error holds what it printed. */
export async function run(description) {
  const { ok, output } = await capture(description);
  if (ok) return output;
  throw new Error(`${[description.command, ...description.args].join(' ')} failed:\n${output}`);
}
