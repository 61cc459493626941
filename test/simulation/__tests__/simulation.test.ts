import { startSimulator, type Simulator } from '../schedule';

// Seeds 11 and 20 delete a trade that the server has rejected.
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 11, 20];

let simulator: Simulator;
beforeAll(async () => {
  simulator = await startSimulator();
});
afterAll(() => simulator.close());

describe('three devices with network faults, clock skew, kills and server restarts', () => {
  test.each(SEEDS)(
    'converge with the server, with no save lost and no XP doubled (seed %i)',
    async (seed) => {
      const { breaches, counts } = await simulator.run(seed);
      expect(breaches).toEqual([]);
      expect(counts['confirmed saves']).toBeGreaterThan(10);
    },
  );
});

describe('a schedule', () => {
  test('is the same for the same seed', async () => {
    expect(await simulator.run(7)).toEqual(await simulator.run(7));
  });

  test('injects every counted kind of fault', async () => {
    const { counts } = await simulator.run(1);
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining([
        'dropped requests',
        'lost replies',
        'replays',
        'kills',
        'full disks',
        'server restarts',
      ]),
    );
  });
});
