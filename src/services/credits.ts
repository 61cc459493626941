import { z } from 'zod';
import type { Api } from './api';

const balanceSchema = z.object({ balance: z.int() });

export async function fetchBalance(api: Api): Promise<number> {
  return (await api({ method: 'GET', url: '/credits' }, balanceSchema)).balance;
}
