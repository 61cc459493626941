import { parseArgs } from 'node:util';
import { startSimulator, STEPS_PER_SCHEDULE } from './schedule';

const CONCURRENCY = 3;
const PROGRESS_INTERVAL = 100;

async function main(): Promise<void> {
  const [scheduleCount = 100, firstSeed = 1] = parseArgs({ allowPositionals: true }).positionals.map(Number);
  if (!Number.isInteger(scheduleCount) || scheduleCount < 1 || !Number.isInteger(firstSeed)) {
    throw new Error('Usage: npm run simulate -- SCHEDULE_COUNT [FIRST_SEED]');
  }
  const seeds = Array.from({ length: scheduleCount }, (_, index) => firstSeed + index).values();
  const eventCounts: Record<string, number> = {};
  let completedCount = 0;
  let failedCount = 0;

  async function runWorker(): Promise<void> {
    const simulator = await startSimulator();
    for (const seed of seeds) {
      const { breaches, counts } = await simulator
        .run(seed)
        .catch((error: unknown) => ({ breaches: [error], counts: {} }));
      for (const [event, count] of Object.entries<number>(counts)) {
        eventCounts[event] = (eventCounts[event] ?? 0) + count;
      }
      if (breaches.length > 0) {
        failedCount += 1;
        console.error(`Seed ${seed}:`, breaches);
      }
      completedCount += 1;
      if (completedCount % PROGRESS_INTERVAL === 0) console.log(`${completedCount} of ${scheduleCount}`);
    }
    await simulator.close();
  }

  await Promise.all(Array.from({ length: Math.min(CONCURRENCY, scheduleCount) }, runWorker));
  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  console.log(
    `${scheduleCount} schedules of ${STEPS_PER_SCHEDULE} steps from seed ${firstSeed}: ${failedCount} failed`,
  );
  process.exitCode = failedCount > 0 ? 1 : 0;
}

void main();
