import { MINUTE_MS } from '@domain/time/zone';
import { startSimulator, type Sabotage, type Simulator } from '../schedule';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

let simulator: Simulator;
beforeAll(async () => {
  simulator = await startSimulator();
});
afterAll(() => simulator.close());

async function rulesBrokenBy(sabotage: Sabotage): Promise<string[]> {
  const rules: string[] = [];
  for (const seed of SEEDS.slice(0, 3)) {
    const { breaches } = await simulator.run(seed, sabotage);
    rules.push(...breaches.map(({ rule }) => rule));
  }
  return rules;
}

describe('three devices on a bad network, with wrong clocks, kills and server restarts', () => {
  test.each(SEEDS)(
    'end up equal to the server, with no save lost and no XP doubled (seed %i)',
    async (seed) => {
      const { breaches, counts } = await simulator.run(seed);
      expect(breaches).toEqual([]);
      expect(counts['confirmed saves']).toBeGreaterThan(10);
    },
  );
});

describe('the simulation', () => {
  test('plays the same schedule for the same seed', async () => {
    expect(await simulator.run(7)).toEqual(await simulator.run(7));
  });

  test('fails when the cursor runs ahead of what was pulled', async () => {
    const rules = await rulesBrokenBy(async (request) => {
      const since: string | undefined = request.params?.since;
      if (!since) return request;
      return { ...request, params: { since: new Date(Date.parse(since) + MINUTE_MS).toISOString() } };
    });
    expect(rules).toContain('diverged');
  });

  test('fails when the server forgets which items it has applied', async () => {
    const rules = await rulesBrokenBy(async (request, { pool }) => {
      await pool.query('DELETE FROM receipts');
      return request;
    });
    expect(rules).toContain('falseConflict');
  });

  test('fails when the version that lost a conflict is thrown away', async () => {
    const rules = await rulesBrokenBy(async (request, { pool }) => {
      await pool.query('DELETE FROM conflicts');
      return request;
    });
    expect(rules).toContain('lost');
  });
});
