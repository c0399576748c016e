import { loadConfig } from '../config.js';
import { OperatorError } from '../OperatorError.js';
import { backUp, moveFrom, restore } from '../backup/folders.js';
import { dismissReports, printReports, removeReported } from './reports.js';
import { serve } from './serve.js';

const copying = (copy) => async (config, folder) => {
  const { rows, files, missingFiles } = await copy(config, folder);
  console.log(`Copied ${rows} rows and ${files} image files.`);
  if (missingFiles > 0) console.warn(`${missingFiles} image files were missing from the source.`);
};

const COMMANDS = {
  serve: { action: serve, help: 'Run the server and the browser build (the default)' },
  backup: { action: copying(backUp), takes: 'FOLDER', help: 'Copy all data to a new folder' },
  restore: { action: copying(restore), takes: 'FOLDER', help: 'Load a backup into empty storage' },
  'move-from': {
    action: copying(moveFrom),
    takes: 'FOLDER',
    help: "Load a stopped server's DATA_DIR into DATABASE_URL and S3_URL",
  },
  reports: { action: printReports, help: 'List the profiles and comments that users reported' },
  remove: {
    action: removeReported,
    takes: 'ID',
    help: "Delete a reported comment, or clear a reported profile's name, bio, picture and links",
  },
  dismiss: { action: dismissReports, takes: 'ID', help: 'Close its reports and change nothing' },
};

const USAGE = [
  'Usage: cosplay-planner [command]',
  '',
  ...Object.entries(COMMANDS).map(
    ([name, { takes = '', help }]) => `  ${name} ${takes}`.padEnd(21) + help
  ),
  '',
  'Settings come from the environment: PORT, HOST, DATA_DIR, PUBLIC_URL, DATABASE_URL, SMTP_URL, S3_URL.',
].join('\n');

/** Runs one operator command, `serve` unless another is named. */
export async function run([name = 'serve', ...args]) {
  if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);
  try {
    const { action, takes } = COMMANDS[name] ?? {};
    if (!action || args.length !== (takes ? 1 : 0)) throw new OperatorError(USAGE);
    await action(await loadConfig(process.env), ...args);
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
