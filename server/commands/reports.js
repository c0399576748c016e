import { requireExisting, withDatabase } from '../db/withDatabase.js';
import { closeReports, removeSubject } from '../reports/act.js';
import { describeReports } from '../reports/describe.js';
import { listReports } from '../reports/queries.js';

async function printResult(config, job) {
  requireExisting(config);
  console.log(await withDatabase(config, (db) => db.transaction().execute(job)));
}

export const printReports = (config) =>
  printResult(config, async (trx) => describeReports(await listReports(trx)));

export const removeReported = (config, id) =>
  printResult(config, (trx) => removeSubject(trx, id, new Date()));

export const dismissReports = (config, id) =>
  printResult(config, async (trx) => `The ${await closeReports(trx, id)} stays as it is.`);
