import { StorageError } from '@/storage/storageError';
import { DAY_MS } from '@domain/time/zone';
import { createDevice, deliver, unreachable, type Device } from '../../../test/support/device';
import { closedTrade } from '../../../test/support/deviceCopy';
import { notesOn, serverForDevices } from '../../../test/support/deviceServer';
import { clientFor, newAddress, until } from '../../../test/support/serverClient';

const { device, server, time } = serverForDevices();

const clientOf = ({ disk }: Device) => clientFor(server().url, JSON.parse(disk.secret ?? ''));

async function withUnsentTrade() {
  const phone = await device();
  phone.setOnline(false);
  await phone.journal.commit({ save: [closedTrade({ notes: 'Unsent' })] });
  return phone;
}

async function untilRefused(phone: Device): Promise<void> {
  phone.setOnline(true);
  await until(() => phone.account.state().phase === 'signedOut');
  expect(phone.account.state()).toEqual({ phase: 'signedOut', notice: 'sessionEnded' });
}

describe('signing in', () => {
  test('opens an empty journal with 10 credits, and keeps the token only in the vault', async () => {
    const phone = await device();
    expect(phone.journal.snapshot()).toMatchObject({
      status: 'ready',
      entries: [],
      credits: { balance: 10 },
    });
    expect([...phone.disk.values].join()).not.toContain(clientOf(phone).token);
  });

  test('with a wrong code or no server says which, and stores nothing', async () => {
    const phone = createDevice(server());
    await phone.account.restore();

    await expect(phone.account.signIn(newAddress(), '00000000')).rejects.toMatchObject({
      code: 'invalid_code',
    });
    phone.network = unreachable;
    await expect(phone.account.requestCode(newAddress())).rejects.toMatchObject({ code: 'unreachable' });

    expect(phone.account.state()).toEqual({ phase: 'signedOut', notice: null });
    expect([phone.disk.secret, phone.disk.values.size]).toEqual([null, 0]);
  });
});

describe('a restart', () => {
  test('opens with no connection, remembers the last sync, and loads the rest by itself', async () => {
    const phone = await withUnsentTrade();
    const { lastSyncedAt } = phone.session.sync.status();

    await phone.restart();
    expect(phone.journal.snapshot()).toMatchObject({ status: 'loading', xp: 20, pendingCount: 1 });
    expect(phone.session.sync.status()).toEqual({ phase: 'offline', lastSyncedAt, progress: null });

    await phone.clock.advance(0);
    expect(phone.journal.snapshot().status).toBe('ready');
  });

  test('after a reinstall that kept only the token fetches the journal again', async () => {
    const phone = await withUnsentTrade();
    phone.setOnline(true);
    await phone.sync();
    phone.run.killAfter(0);
    phone.disk.values.clear();

    await phone.restart();
    await phone.sync();

    expect(notesOn(phone)).toEqual(['Unsent']);
  });

  test("fails while storage can't be read, and opens on a later try", async () => {
    const phone = await withUnsentTrade();
    phone.disk.refuses = () => true;
    await phone.restart();
    expect(phone.account.state()).toEqual({ phase: 'failed', reason: 'storage' });

    phone.disk.refuses = () => false;
    await phone.account.restore();
    const { session } = phone;
    await phone.account.restore();

    expect(notesOn(phone)).toEqual(['Unsent']);
    expect(phone.session).toBe(session);
  });

  test('says so when a newer release wrote the journal', async () => {
    const phone = await device();
    phone.disk.values.set(`tickquill:${phone.session.userId}:format`, '2');
    await phone.restart();
    expect(phone.account.state()).toEqual({ phase: 'failed', reason: 'newerFormat' });
  });
});

describe('signing out', () => {
  test('sends what is pending, removes everything from the phone and revokes the token', async () => {
    const phone = await withUnsentTrade();
    const [client, { journal }] = [clientOf(phone), phone];
    await journal.writeLocal('draft', 'KO');
    phone.setOnline(true);

    expect(await phone.account.signOut()).toBe('signedOut');

    await expect(journal.commit({ save: [closedTrade()] })).rejects.toEqual(new StorageError('closed'));
    await expect(journal.writeLocal('draft', 'KO')).rejects.toEqual(new StorageError('closed'));
    await until(async () => (await client.send('GET /credits')).status === 401);
    expect(phone.account.state()).toEqual({ phase: 'signedOut', notice: null });
    expect([phone.disk.secret, phone.disk.values.size, phone.clock.waits()]).toEqual([null, 0, []]);
    expect(notesOn(await device(phone.email))).toEqual(['Unsent']);
  });

  test("stays signed in when something can't be sent, until told to discard it", async () => {
    const phone = await withUnsentTrade();

    expect(await phone.account.signOut()).toBe('unsynced');
    await phone.journal.commit({ save: [closedTrade({ notes: 'Still works' })] });
    expect(await phone.account.signOut({ discard: true })).toBe('signedOut');

    expect([phone.disk.secret, phone.disk.values.size]).toEqual([null, 0]);
  });

  test('never discards a save that is made while it is sending', async () => {
    const phone = await withUnsentTrade();
    const { journal } = phone;
    phone.network = async (request) => {
      if (request.url === '/sync/pull') {
        phone.network = unreachable;
        await journal.commit({ save: [closedTrade({ notes: 'Late' })] });
      }
      return deliver(request);
    };

    const signingOut = phone.account.signOut();
    phone.setOnline(true);

    expect(await signingOut).toBe('unsynced');
    expect(notesOn(phone)).toEqual(['Late', 'Unsent']);
  });

  test('works on a full disk', async () => {
    const phone = await device();
    phone.disk.refuses = (call) => call === 'write';
    await phone.account.signOut();
    expect([phone.disk.secret, phone.disk.values.size]).toEqual([null, 0]);
  });

  test('leaves the whole journal or none of it, wherever the app is killed', async () => {
    for (let calls = 0, wasKilled = true; wasKilled; calls++) {
      const phone = await withUnsentTrade();
      phone.run.killAfter(calls);
      await phone.account.signOut({ discard: true });
      wasKilled = phone.run.isKilled();

      await phone.restart();
      if (calls === 0) expect(notesOn(phone)).toEqual(['Unsent']);
      else
        expect([phone.account.state().phase, phone.disk.secret, phone.disk.values.size]).toEqual([
          'signedOut',
          null,
          0,
        ]);
    }
  });
});

describe('a revoked session', () => {
  test('keeps the outbox for its user, out of sight of the next one', async () => {
    const phone = await withUnsentTrade();
    await clientOf(phone).send('DELETE /auth/session');
    await untilRefused(phone);
    expect([phone.disk.secret, phone.reports]).toEqual([null, []]);

    await phone.signIn(newAddress());
    await phone.sync();
    expect(phone.journal.snapshot()).toMatchObject({ entries: [], xp: 0 });
    await phone.account.signOut();

    await phone.signIn(phone.email);
    await phone.sync();
    expect(notesOn(await device(phone.email))).toEqual(['Unsent']);
  });
});

describe('an expired session', () => {
  test('keeps the outbox until the same user signs in again', async () => {
    const phone = await withUnsentTrade();
    time.ms += 180 * DAY_MS;
    await untilRefused(phone);

    await phone.signIn(phone.email);
    await phone.sync();

    expect(notesOn(await device(phone.email))).toEqual(['Unsent']);
  });
});

describe('deleting the account', () => {
  test('removes it from the server and the phone', async () => {
    const phone = await device();
    const client = clientOf(phone);
    await phone.journal.commit({ save: [closedTrade()] });

    await phone.account.deleteAccount();
    await phone.account.restore();

    expect(phone.account.state()).toEqual({ phase: 'signedOut', notice: 'accountDeleted' });
    expect([phone.disk.secret, phone.disk.values.size]).toEqual([null, 0]);
    expect((await client.send('GET /credits')).status).toBe(401);
  });

  test("removes nothing when the server can't be reached", async () => {
    const phone = await withUnsentTrade();
    phone.network = unreachable;
    await expect(phone.account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
    expect(notesOn(phone)).toEqual(['Unsent']);
  });

  test("elsewhere is never undone by this phone's outbox", async () => {
    const phone = await withUnsentTrade();
    const { userId } = phone.session;
    await (await device(phone.email)).account.deleteAccount();
    await untilRefused(phone);

    await phone.signIn(phone.email);
    await phone.sync();

    expect(phone.session.userId).not.toBe(userId);
    expect([notesOn(phone), notesOn(await device(phone.email))]).toEqual([[], []]);
  });
});
