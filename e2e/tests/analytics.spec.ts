import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getRecentRange, listDates } from '../../mobile/src/domain/calendar';
import {
  buildChild,
  buildCompletion,
  buildRedemption,
  buildReward,
  buildTask,
  TODAY,
} from '../../mobile/src/testing/builders';
import { openSettings } from '../support/account';
import { getChart, openAnalytics } from '../support/analytics';
import { selectOption } from '../support/controls';
import { goOffline } from '../support/device';
import { test } from '../support/fixtures';

const maya = buildChild();
const dishes = buildTask({ title: 'Dishes', childIds: [maya.id] });
const reading = buildTask({ childIds: [maya.id] });

const WEEK_OF_READING = {
  children: [maya],
  tasks: [dishes, reading],
  transactions: [
    ...listDates(getRecentRange(TODAY, 7)).map((localDate) => buildCompletion(maya, reading, { localDate })),
    buildCompletion(maya, dishes),
  ],
};

test('the 7-day range has one point per day and ranks the top task first, offline', async ({ openApp }) => {
  const page = await openApp(WEEK_OF_READING);
  await goOffline(page);
  await openAnalytics(page);
  await selectOption(page, '30 days');

  await selectOption(page, '7 days');

  await expect(getChart(page, 'Line').getByTestId('chart-point')).toHaveCount(7);
  const topTasks = page.getByRole('list', { name: 'Top tasks' }).getByRole('listitem');
  await expect(topTasks.first()).toHaveAccessibleName('Reading time, 7 times');
});

test("dragging across a chart shows each day's figures", async ({ openApp }) => {
  const page = await openApp(WEEK_OF_READING);
  await openAnalytics(page);
  const chart = getChart(page, 'Bar');

  await chart.dragTo(chart, {
    sourcePosition: { x: 100, y: 60 },
    targetPosition: { x: 310, y: 60 },
    steps: 5,
  });

  await expect(chart.getByText('Wed 6 Jan')).toBeVisible();
  await expect(chart.getByText('Earned 10')).toBeVisible();
});

test('the export is a CSV file that a spreadsheet reads safely', async ({ openApp }) => {
  const task = buildTask({ title: 'Crème brûlée, 🍮', childIds: [maya.id] });
  const reward = buildReward({ title: '=1+1', cost: 3 });
  const page = await openApp({
    children: [maya],
    tasks: [task],
    rewards: [reward],
    transactions: [buildCompletion(maya, task, { localDate: '2027-01-05' }), buildRedemption(maya, reward)],
  });

  const [download] = await Promise.all([page.waitForEvent('download'), openSettings(page, 'Export history')]);

  const actual = await readFile(await download.path(), 'utf8');
  expect(actual.split('\r\n')).toEqual([
    '\uFEFFDay,Child,Type,Title,Amount (stars),Status,Note,Recorded by,Recorded at (UTC)',
    '2027-01-05,Maya,Task,"Crème brûlée, 🍮",5,Approved,,Maya,2027-01-05 08:00:00',
    `2027-01-06,Maya,Reward,"'=1+1",-3,Approved,,Maya,2027-01-06 08:00:00`,
    '',
  ]);
});
