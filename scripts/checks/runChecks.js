import { stripVTControlCharacters } from 'node:util';
import { CHECKS, STAGES } from './checks.js';

function countTests({ ok, output }, totals) {
  if (!totals) return { passed: Number(ok), failed: Number(!ok) };
  const find = (pattern) => Number(stripVTControlCharacters(output).match(pattern)?.[1] ?? 0);
  const passed = find(totals.passed);
  // A runner that crashes, or finds no tests, reports no failure of its own.
  return { passed, failed: Math.max(find(totals.failed), Number(!ok || passed === 0)) };
}

async function runCheck({ title, run, totals, missing }) {
  if (missing) {
    console.log(`- ${title} did not run: ${missing}`);
    return { passed: 0, failed: 0 };
  }

  const started = performance.now();
  const result = await run().catch((error) => ({ ok: false, output: error.stack }));
  const seconds = Math.round((performance.now() - started) / 1000);
  const counts = countTests(result, totals);

  if (counts.failed > 0) console.log(result.output);
  const size = totals ? `${counts.passed + counts.failed} tests, ` : '';
  console.log(`${counts.failed > 0 ? '✖' : '✔'} ${title} (${size}${seconds} s)`);
  return counts;
}

/** Runs the named checks, or all of them, and ends with one line of totals. */
export async function runChecks(names) {
  const unknown = names.find((name) => !Object.hasOwn(CHECKS, name));
  if (unknown) {
    console.error(
      `There is no check "${unknown}". Choose from: ${Object.keys(CHECKS).join(', ')}.`
    );
    process.exit(2);
  }

  const results = [];
  for (const stage of STAGES) {
    const chosen = stage.filter((name) => names.length === 0 || names.includes(name));
    results.push(...(await Promise.all(chosen.map((name) => runCheck(CHECKS[name])))));
  }

  const sum = (outcome) => results.reduce((total, counts) => total + counts[outcome], 0);
  console.log(`${sum('passed')} passed, ${sum('failed')} failed`);
  process.exitCode = sum('failed') > 0 ? 1 : 0;
}
