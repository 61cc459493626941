import { noContentSchema, type Api } from './api';

export async function deleteAccount(api: Api): Promise<void> {
  await api({ method: 'DELETE', url: '/account' }, noContentSchema);
}
