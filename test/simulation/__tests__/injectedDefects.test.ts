import { MINUTE_MS } from '@domain/time/zone';
import { startSimulator, type Sabotage, type Simulator } from '../schedule';

const SEEDS = [1, 2];

let simulator: Simulator;
beforeAll(async () => {
  simulator = await startSimulator();
});
afterAll(() => simulator.close());

async function findBrokenRules(injectDefect: Sabotage): Promise<string[]> {
  const rules: string[] = [];
  for (const seed of SEEDS) {
    const { breaches } = await simulator.run(seed, injectDefect);
    rules.push(...breaches.map(({ rule }) => rule));
  }
  return rules;
}

function runBeforeEachRequest(statement: string): Sabotage {
  return async (request, { pool }) => {
    await pool.query(statement);
    return request;
  };
}

describe('the simulation fails', () => {
  test('when the cursor runs ahead of the pulled rows', async () => {
    const rules = await findBrokenRules(async (request) => {
      const since: string | undefined = request.params?.since;
      if (!since) return request;
      return { ...request, params: { since: new Date(Date.parse(since) + MINUTE_MS).toISOString() } };
    });
    expect(rules).toContain('diverged');
  });

  test("when the replay guard's receipts are deleted", async () => {
    expect(await findBrokenRules(runBeforeEachRequest('DELETE FROM receipts'))).toContain('falseConflict');
  });

  test('when the losing version of a conflict is deleted', async () => {
    expect(await findBrokenRules(runBeforeEachRequest('DELETE FROM conflicts'))).toContain('lost');
  });

  test('when an XP total exceeds the sum of its events', async () => {
    const injectDefect = runBeforeEachRequest('UPDATE user_profiles SET xp = xp + 10');
    expect(await findBrokenRules(injectDefect)).toContain('progress');
  });
});
