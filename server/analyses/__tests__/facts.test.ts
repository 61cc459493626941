import { analysisPrompt, type TradeFacts } from '@domain/ai/analysisPrompt';
import { NEW_YORK } from '@domain/time/zone';
import { newestFirst, toEntry } from '@domain/trades/entry';
import type { Trade } from '@domain/trades/schema';
import { generateJournal } from '../../../bench/generate';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { item, newUser, remove, save, userWithTrade } from '../../../test/support/serverClient';
import { startChatEndpoint, type ChatEndpoint } from '../../../test/support/serverSockets';
import { close, leg, open, trade } from '../../../test/support/trades';
import { createChatModel } from '../../ai/chatModel';

let chat: ChatEndpoint;
let server: TestServer;

beforeAll(async () => {
  chat = await startChatEndpoint();
  server = await startTestServer({ ai: createChatModel({ baseUrl: chat.url, model: 'configured-model' }) });
});
afterAll(() => Promise.all([server.close(), chat.stop()]));

const lastFacts = () => JSON.parse(chat.requests.at(-1)?.body.messages[1].content ?? '') as TradeFacts;
const at = (day: number, time: string) => ({ executedAt: `2026-03-${day}T${time}:00Z` });

/** 100 shares from 50 with a stop at 49, which risks 100. */
const routine = (day: number, exit: number, more: Partial<Trade> = {}) =>
  trade([leg('buy stock', open(100, 50, at(day, '14:00')), close(100, exit, at(day, '15:00')))], {
    plannedStop: '49',
    ...more,
  });

describe('the request that reaches the AI endpoint for an analysis', () => {
  it("holds the plan, the risk, the scaling, the habits and that user's earlier record, and names no one", async () => {
    await userWithTrade(server, routine(12, 90));
    const user = await newUser(server);
    const subject = trade(
      [
        leg(
          'buy stock',
          open(100, 50, at(16, '15:20')),
          open(100, 48, at(16, '16:20')),
          close(200, 45, { ...at(16, '19:20'), fees: '4' }),
        ),
      ],
      { plannedStop: '47', plannedTarget: '55', notes: 'Sure it would bounce.', tags: ['dip'] },
    );
    const earlier = [
      routine(10, 52),
      routine(11, 53),
      routine(12, 49, { ticker: 'MSFT' }),
      routine(13, 51, { strategy: 'other' }),
      routine(16, 49),
    ];
    await user.push(
      ...[...earlier, subject, routine(17, 70)].map((each) => save(each)),
      remove(routine(13, 10), null),
      item('profile', 'upsert', user.userId, {
        contactEmail: 'help@example.com',
        updatedAt: subject.updatedAt,
      }),
    );
    await user.send(`POST /trades/${subject.id}/analyze`, { body: { timeZone: 'Europe/Paris' } });

    expect(lastFacts()).toMatchObject({
      ticker: 'AAPL',
      timing: { opened: '2026-03-16, in the hour from 16:00', held: '4 hours' },
      plan: { stop: '47', target: '55', lossAtStop: '400.00', gainAtTarget: '1200.00', rewardToRisk: 3 },
      execution: { sizeInShares: '200', netEntry: '49 debit', netExit: '45 credit' },
      result: { outcome: 'loss', netPnl: '-804.00', fees: '4.00', rMultiple: -2.01 },
      risk: { amountRisked: '400.00', usualAmountRisked: '100.00' },
      scaling: {
        timesAdded: 1,
        steps: [
          { step: 'opened' },
          { step: 'added', fills: ['buy to open 100 × stock at 48'] },
          { step: 'closed' },
        ],
      },
      habits: [
        'lost more than the planned stop allowed',
        'added to a losing position',
        'entered within 30 minutes of a loss',
        'risked over twice the usual amount',
      ],
      earlierRecord: {
        sameStrategy: { trades: 4, winRate: '50%', netPnl: '300.00' },
        sameTicker: { trades: 4, winRate: '75%', netPnl: '500.00' },
      },
      quoted: { notes: 'Sure it would bounce.', tags: ['dip'] },
    });
    expect(JSON.stringify(chat.requests.at(-1))).not.toMatch(/example\.com|Paris|[\da-f]{8}-[\da-f]{4}/);
  });

  it('has the same facts from its bounded read as the whole journal would give', async () => {
    const user = await newUser(server);
    const { trades } = generateJournal(1000, 7, new Date('2026-04-01T00:00:00Z'));
    await user.saveAll(trades);

    const journal = trades.map((each) => toEntry(each, NEW_YORK)).sort(newestFirst);
    for (const entry of journal.filter((_, index) => index % 111 === 0)) {
      await user.analyze(entry.trade.id);
      expect(lastFacts()).toEqual(JSON.parse(analysisPrompt(entry, journal, NEW_YORK).facts));
    }
  });
});
