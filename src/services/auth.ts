import { z } from 'zod';
import { idSchema } from '@domain/ids';
import { noContentSchema, type Api } from './api';

export const credentialsSchema = z.object({ token: z.string().min(1), userId: idSchema });

export type Credentials = z.output<typeof credentialsSchema>;

export async function requestCode(api: Api, email: string): Promise<void> {
  await api({ method: 'POST', url: '/auth/code', data: { email } }, noContentSchema);
}

export function createSession(api: Api, email: string, code: string): Promise<Credentials> {
  return api({ method: 'POST', url: '/auth/session', data: { email, code } }, credentialsSchema);
}

export async function revokeSession(api: Api): Promise<void> {
  await api({ method: 'DELETE', url: '/auth/session' }, noContentSchema);
}
