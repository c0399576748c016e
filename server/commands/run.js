import { loadConfig } from '../config.js';
import { OperatorError } from '../OperatorError.js';
import { serve } from './serve.js';

const COMMANDS = { serve };

/** Runs one operator command, `serve` unless another is named. */
export async function run([name = 'serve', ...args]) {
  try {
    if (!Object.hasOwn(COMMANDS, name)) throw new OperatorError(`Unknown command "${name}".`);
    await COMMANDS[name](await loadConfig(process.env), ...args);
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
