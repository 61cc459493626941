import { parseArgs } from 'node:util';
import { startSimulator, STEPS_PER_SCHEDULE } from './schedule';

const LANES = 3;

async function main(): Promise<void> {
  const [count = 100, firstSeed = 1] = parseArgs({ allowPositionals: true }).positionals.map(Number);
  if (!Number.isInteger(count) || count < 1 || !Number.isInteger(firstSeed)) {
    throw new Error('Usage: npm run simulate -- SCHEDULES [FIRST_SEED]');
  }
  const seeds = Array.from({ length: count }, (_, index) => firstSeed + index).values();
  const totals: Record<string, number> = {};
  let failed = 0;

  async function runLane(): Promise<void> {
    const simulator = await startSimulator();
    for (const seed of seeds) {
      const { breaches, counts } = await simulator
        .run(seed)
        .catch((error: unknown) => ({ breaches: [String(error)], counts: {} }));
      for (const [event, times] of Object.entries<number>(counts))
        totals[event] = (totals[event] ?? 0) + times;
      if (breaches.length === 0) continue;
      failed++;
      console.error(`Seed ${seed}:`, breaches);
    }
    await simulator.close();
  }

  await Promise.all(Array.from({ length: Math.min(LANES, count) }, runLane));
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  console.log(`${count} schedules of ${STEPS_PER_SCHEDULE} steps from seed ${firstSeed}: ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
