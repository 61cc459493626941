import { startTestServer, type TestServer } from '../../test/support/server';
import {
  clientFor,
  closedTrade,
  newUser,
  until,
  userWithEverything,
  userWithTrade,
} from '../../test/support/serverClient';
import {
  spawnServer,
  startDeployment,
  type Deployment,
  type ServerProcess,
} from '../../test/support/serverProcess';
import { startDatabaseRelay } from '../../test/support/serverSockets';
import { ledgerOf } from '../../test/support/serverSuite';

let deployment: Deployment;
let first: ServerProcess;
let second: ServerProcess;
/** On the same database, with a clock that is past the deadline of any job begun now. */
let later: TestServer;

beforeAll(async () => {
  deployment = await startDeployment();
  [first, second] = await Promise.all([
    deployment.startProcess(),
    deployment.startProcess({ TZ: 'Europe/Berlin' }),
  ]);
  later = await startTestServer({
    databaseUrl: deployment.settings.DATABASE_URL,
    clock: () => new Date(Date.now() + 65_000),
  });
});
beforeEach(() => deployment.chat.ai.reset());
afterAll(async () => {
  await later?.close();
  await deployment.close();
});

async function refusal(settings: Record<string, string>): Promise<string> {
  const server = spawnServer(settings);
  expect(await server.exitCode).toBe(1);
  return server.output();
}

/** A process of its own, in the middle of an analysis. */
async function midAnalysis() {
  const server = await deployment.startProcess();
  const { user, closed } = await userWithTrade(server);
  const release = deployment.chat.ai.hold();
  const analysis = user.analyze(closed.id).catch(() => 'cut off');
  await until(() => deployment.chat.ai.requests.length > 0);
  return { server, user, release, analysis };
}

describe('the production server refuses to start', () => {
  it('without its settings, and names each one', async () => {
    const lines = (await refusal({})).split('\n');
    for (const name of ['DATABASE_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM', 'AI_BASE_URL', 'AI_MODEL']) {
      expect(lines).toContain(`${name} is not set`);
    }
  });

  it('with another AUTH_SECRET than the database has seen', async () => {
    expect(await refusal({ ...deployment.settings, AUTH_SECRET: 'x'.repeat(32) })).toContain(
      'AUTH_SECRET is not the one',
    );
  });

  it("when the database can't be reached", async () => {
    const relay = await startDatabaseRelay(deployment.settings.DATABASE_URL);
    await relay.stop();
    expect(await refusal({ ...deployment.settings, DATABASE_URL: relay.url })).toContain(
      "PostgreSQL at DATABASE_URL can't be reached",
    );
  });
});

describe('two production processes on one database', () => {
  it('migrate it once when they start together', () => {
    expect((first.output() + second.output()).match(/first-schema/g)).toHaveLength(1);
  });

  it('let exactly 10 of 50 analyses at once through on 10 credits', async () => {
    const user = await newUser(first);
    const elsewhere = clientFor(second.url, user);
    const trades = Array.from({ length: 50 }, () => closedTrade());
    await user.saveAll(trades);

    const replies = await Promise.all(
      trades.map(({ id }, index) => (index % 2 ? user : elsewhere).analyze(id)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(200),
      ...Array(40).fill(402),
    ]);
    expect(deployment.chat.ai.requests).toHaveLength(10);
    expect(await ledgerOf(later.pool, user.userId)).toEqual({ weekly_grant: 10, analysis: -10 });
    expect((await user.pull()).profile).toMatchObject({ creditBalance: 0, xp: 150 });
  });

  it('make one job of a request that is sent to both', async () => {
    const { user, closed } = await userWithTrade(first);
    const [here, there] = await Promise.all(
      [user, clientFor(second.url, user)].map((each) => each.analyze(closed.id, 'tap')),
    );
    expect(here?.body).toMatchObject({ ...there?.body, balance: 9 });
  });

  it('share the default limit of 60 AI attempts per user per hour', async () => {
    const { user, closed } = await userWithTrade(first);
    const secondClient = clientFor(second.url, user);
    deployment.chat.ai.set({ mode: 'malformed' });
    for (let round = 0; round < 30; round += 1) {
      await user.analyze(closed.id);
      await secondClient.analyze(closed.id);
    }

    expect((await user.analyze(closed.id)).body.error?.code).toBe('rate_limited');
    expect(deployment.chat.ai.requests).toHaveLength(60);
  });

  it('answer a pull alike, whatever time zone each runs in', async () => {
    const { user } = await userWithEverything(second);
    const page = await user.pull();
    expect(page.profile.lastJournalDate).toBe('2026-03-02');
    expect(await clientFor(first.url, user).pull()).toEqual(page);
  });

  it('log JSON lines that hold nothing personal', async () => {
    const { user, closed } = await userWithEverything(first);
    deployment.chat.script.push({
      status: 400,
      body: { error: { message: `Bad prompt:\n    at ${closed.notes}` } },
    });
    await user.analyze(closed.id);
    await user.send(`GET /${user.email}?token=${user.token}`);
    await until(() => first.output().includes('"status":404'));

    const lines = first
      .output()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/trades/:id/analyze', status: 502 }),
    );
    const code = deployment.smtp.inbox.latest(user.email)?.code;
    for (const personal of ['example.com', user.userId, code, closed.id, closed.ticker, closed.notes]) {
      expect(first.output()).not.toContain(personal);
    }
  });
});

describe('a production process in the middle of an analysis', () => {
  it('sets the deadline to the 60 s model timeout plus 5 s to store the result', async () => {
    const { user, closed } = await userWithTrade(first);
    await user.analyze(closed.id);

    const { rows } = await later.pool.query(
      `SELECT extract(epoch FROM job.due_at - debit.created_at)::int AS seconds
       FROM ai_jobs job JOIN credit_ledger debit ON debit.ref_id = job.id WHERE job.user_id = $1`,
      [user.userId],
    );
    expect(rows).toEqual([{ seconds: 65 }]);
  });

  it('finishes it on SIGTERM, and exits cleanly', async () => {
    const { server, release, analysis } = await midAnalysis();
    const exitCode = server.signal('SIGTERM');
    await until(() => server.output().includes('stopping'));
    release();
    expect(await analysis).toMatchObject({ status: 200 });
    expect(await exitCode).toBe(0);
  });

  it('refunds it on SIGTERM when the model outlasts the grace', async () => {
    const { server, user, analysis } = await midAnalysis();
    expect(await server.signal('SIGTERM')).toBe(0);
    expect(await analysis).toMatchObject({ body: { error: { code: 'ai_unavailable' } } });
    expect(await clientFor(first.url, user).balance()).toBe(10);
  });

  it('may be killed, and another refunds it later', async () => {
    const { server, user, analysis } = await midAnalysis();
    await server.signal('SIGKILL');
    expect(await analysis).toBe('cut off');
    const { cursor, profile } = await clientFor(first.url, user).pull();
    expect(profile.creditBalance).toBe(9);

    expect(await clientFor(later.url, user).pull(cursor)).toMatchObject({
      analyses: [{ status: 'failed' }],
      profile: { creditBalance: 10 },
    });
    expect(await ledgerOf(later.pool, user.userId)).toEqual({ weekly_grant: 10, analysis: -1, refund: 1 });
  });
});
