import { serverForDevices } from '../../../test/support/deviceServer';
import { getPlan, readFixture, summarizeTrades } from '../../../test/support/importJournal';
import { tradesToSave } from '../plan';
import { traceOf, undoImport } from '../undo';

const server = serverForDevices();

const EXPECTED_TRADES = [
  'KO cash_secured_put closed 183.78',
  'AMD cash_secured_put closed 197.52',
  'SPX vertical_spread closed -208.44',
];

async function createDevicePair() {
  const phone = await server.device();
  return [phone, await server.device(phone.email)];
}

async function importFixture({ journal }) {
  const versions = journal.versions();
  const plan = await getPlan(readFixture('tastytrade.csv'), { journal: versions });
  await journal.commitMany({ save: tradesToSave(plan, versions) });
  return { plan, trace: traceOf(plan, versions) };
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

function getState({ journal }) {
  const { entries, conflicts } = journal.snapshot();
  return { trades: summarizeTrades(entries.map(({ trade }) => trade)), conflicts };
}

test('a second device that has synced finds nothing new in the same file', async () => {
  const [phone, tablet] = await createDevicePair();
  await importFixture(phone);
  await syncInOrder(phone, tablet);
  const { plan } = await importFixture(tablet);
  expect(plan).toMatchObject({ added: [], extended: [], present: { length: 3 } });
});

test('two devices that import the same file offline get no duplicate and no conflict', async () => {
  const [phone, tablet] = await createDevicePair();
  await importFixture(phone);
  await importFixture(tablet);
  await syncInOrder(phone, tablet, phone);
  expect(getState(phone)).toEqual({ trades: EXPECTED_TRADES, conflicts: [] });
});

test('a file undone on one device imports again on another', async () => {
  const [phone, tablet] = await createDevicePair();
  const { trace } = await importFixture(phone);
  await phone.sync();
  await phone.journal.commitMany(undoImport(trace, phone.journal.versions()));
  await syncInOrder(phone, tablet);
  await importFixture(tablet);
  await syncInOrder(tablet, phone);
  expect(getState(phone)).toEqual({ trades: EXPECTED_TRADES, conflicts: [] });
});

test('an import earns no XP', async () => {
  const phone = await server.device();
  await importFixture(phone);
  await phone.sync();
  expect(phone.journal.snapshot().xp).toBe(0);
});
