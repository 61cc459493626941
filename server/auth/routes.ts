import { Router } from 'express';
import { z } from 'zod';
import { emailSchema } from '@domain/settings';
import { findOrCreateAccount } from '../account/sql';
import { ApiError } from '../http/errors';
import { bodyReader } from '../http/input';
import type { Services } from '../services';
import { randomCode, redeemCode, storeCode, type HashedCode } from './codes';
import { clientNetwork, hourlyLimit } from './rateLimits';
import { endSession, startSession } from './sessions';

const readCodeRequest = bodyReader(z.object({ email: emailSchema }));
const readSessionRequest = bodyReader(z.object({ email: emailSchema, code: z.string().trim().max(64) }));

export function authRoutes(services: Services): Router {
  const { db, hash, mailer, clock, policy } = services;
  const perClient = hourlyLimit(db, policy.signInsPerClientPerHour, 'sign-in requests from this network');
  const perAddress = hourlyLimit(db, policy.codesPerAddressPerHour, 'codes for this address');
  const router = Router();

  function hashed(email: string, code: string): HashedCode {
    const addressHash = hash('address', email.toLowerCase());
    return { addressHash, codeHash: hash('code', `${addressHash}:${code}`) };
  }

  router.post('/auth/code', async (request, response) => {
    const { email } = await readCodeRequest(request, response);
    const code = randomCode();
    const stored = hashed(email, code);
    await perClient.spend(hash('client', clientNetwork(request)));
    await perAddress.spend(stored.addressHash);

    // Stored only once it is sent, so a mail outage neither locks an address out nor grants it more guesses.
    await mailer.sendSignInCode(email, code).catch(async (cause: unknown) => {
      await perAddress.giveBack(stored.addressHash);
      const message = "The code couldn't be sent. Check the address, or try again shortly.";
      throw new ApiError('mail_unavailable', message, { cause });
    });
    await storeCode(db, stored, clock());
    response.status(204).end();
  });

  router.post('/auth/session', async (request, response) => {
    const { email, code } = await readSessionRequest(request, response);
    const given = hashed(email, code);
    await perClient.spend(hash('client', clientNetwork(request)));

    const now = clock();
    const session = await db.transaction(async (sql) => {
      if (!(await redeemCode(sql, given, now))) return null;
      const userId = await findOrCreateAccount(sql, given.addressHash, now);
      return { token: await startSession(sql, hash, userId, now), userId };
    });
    if (!session) throw new ApiError('invalid_code', 'That code is wrong or has expired');
    response.json(session);
  });

  router.delete('/auth/session', async (request, response) => {
    await endSession(services, request);
    response.status(204).end();
  });

  return router;
}
