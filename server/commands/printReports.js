import { withDatabase } from '../db/withDatabase.js';
import { describeReports } from '../reports/describe.js';
import { listReports } from '../reports/queries.js';

export async function printReports(config) {
  console.log(describeReports(await withDatabase(config, listReports)));
}
