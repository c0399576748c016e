import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toMils } from '../money/mils.js';
import { addSummaries, summarize } from '../progress.js';
import { byCurrency, purseOf } from './budget.js';
import { groupByStatus, groupTasks, piecesOf } from './groups.js';
import { shoppingOf, shoppingTotals } from './shopping.js';
import { biggestCosts, sharesOf, tasksBehind } from './spending.js';
import { aBuild, anyBuild, anyBuilds, SEEDED } from './testing/builds.js';

const times = (count, task) => Array.from({ length: count }, () => task);

test('progress is rounded, but only every task done is finished', () => {
  assert.equal(summarize([]).percent, 0);
  assert.equal(summarize([]).finished, false);
  const nearly = summarize(aBuild({}, [...times(199, { status: 'done' }), {}]).tasks);
  assert.deepEqual([nearly.percent, nearly.finished], [100, false]);
});

test('spent is Ordered plus Done, and the rest is still to pay', () => {
  const statuses = {
    to_buy: '0.10',
    to_make: '0.20',
    ordered: '19.15',
    in_progress: '4',
    done: '1',
  };
  const tasks = Object.entries(statuses).map(([status, cost]) => ({ status, cost }));
  const { spent, toPay, forecast } = purseOf([aBuild({}, tasks)]);
  assert.deepEqual([spent, toPay, forecast], [20_150, 4300, 24_450]);
});

test('a budget is over only when spent is greater, and a blank one never is', () => {
  const overBy = (budget) =>
    purseOf([aBuild({ budget }, [{ status: 'done', cost: '100' }])]).overBy;
  assert.deepEqual(['100', '99.99', '0', null].map(overBy), [0, 10, 100_000, 0]);
});

test('spending without a budget is not held against other projects', () => {
  const purse = purseOf([
    aBuild({ budget: '100' }, [{ status: 'done', cost: '50' }]),
    aBuild({}, [{ status: 'done', cost: '500' }]),
  ]);
  assert.deepEqual(
    [purse.spent, purse.unbudgeted, purse.overBy, purse.percentUsed],
    [550_000, 500_000, 0, 50]
  );
});

test('currencies are never added together', () => {
  const builds = ['EUR', 'USD', 'USD'].map((currency) =>
    aBuild({ currency }, [{ status: 'to_buy', cost: '5' }, { cost: '7' }])
  );
  assert.deepEqual(
    byCurrency(builds).map((group) => purseOf(group.builds).forecast),
    [24_000, 12_000]
  );
  assert.deepEqual(shoppingTotals(shoppingOf(builds)), [
    { currency: 'USD', count: 2, mils: 10_000 },
    { currency: 'EUR', count: 1, mils: 5000 },
  ]);
});

test('pieces, types and statuses each add up to the project', () => {
  const addsUp = fc.property(anyBuild, ({ tasks }) => {
    for (const groups of [piecesOf(tasks), groupTasks(tasks, 'type'), groupByStatus(tasks)]) {
      assert.deepEqual(addSummaries(groups.map(({ summary }) => summary)), summarize(tasks));
    }
  });
  fc.assert(addsUp, SEEDED);
});

test('every chart adds up to the total, and every figure to the tasks behind it', () => {
  const addsUp = fc.property(anyBuilds, (builds) => {
    const purse = purseOf(builds);
    const costBehind = (by, key) => summarize(tasksBehind(builds, by, key)).forecast;
    for (const figure of ['spent', 'toPay', 'forecast']) {
      assert.equal(costBehind('figure', figure), purse[figure]);
    }
    for (const by of ['type', 'piece', 'project']) {
      const shares = sharesOf(builds, by);
      assert.equal(addSummaries(shares).spent, purse.spent);
      assert.equal(addSummaries(shares).forecast, purse.forecast);
      for (const { key, forecast } of shares) assert.equal(costBehind(by, key), forecast);
    }
  });
  fc.assert(addsUp, SEEDED);
});

test('the biggest costs are the five dearest', () => {
  const dearest = fc.property(anyBuilds, (builds) => {
    const costs = (tasks) => tasks.map(({ cost }) => toMils(cost));
    const all = costs(builds.flatMap(({ tasks }) => tasks)).filter(Boolean);
    assert.deepEqual(costs(biggestCosts(builds)), all.sort((a, b) => b - a).slice(0, 5));
  });
  fc.assert(dearest, SEEDED);
});
