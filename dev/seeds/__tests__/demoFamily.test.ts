import { buildDemoFamily } from '../demo/demoFamily';
import type { FamilySeed } from '../familySeed';

function listEvents({ transactions }: FamilySeed) {
  return transactions.map(({ createdAt, title, amount }) => ({ createdAt, title, amount }));
}

describe('buildDemoFamily', () => {
  it('generates the same history from the same random seed', async () => {
    const expected = listEvents(await buildDemoFamily({ randomSeed: 7 }));

    const actual = listEvents(await buildDemoFamily({ randomSeed: 7 }));

    expect(actual).toEqual(expected);
  });

  it('generates exactly transactionCount transactions', async () => {
    const { transactions } = await buildDemoFamily({ dayCount: 30, transactionCount: 1000 });

    expect(transactions).toHaveLength(1000);
  });

  it('dates no transaction after now, a minute past midnight', async () => {
    const now = Date.parse('2027-03-01T00:01:00+13:00');

    const { transactions } = await buildDemoFamily({ now, timeZone: 'Pacific/Auckland' });

    const actual = transactions.filter(
      ({ createdAt, decidedAt }) => Date.parse(decidedAt ?? createdAt) > now,
    );
    expect(actual).toEqual([]);
  });
});
