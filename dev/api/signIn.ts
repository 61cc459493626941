import type { Inbox } from './inbox';

export interface Session {
  token: string;
  userId: string;
}

/** Signs in as a person would: asks for a code, reads it from the inbox and sends it back. */
export async function signInThrough(
  url: string,
  inbox: Pick<Inbox, 'latest'>,
  email: string,
): Promise<Session> {
  await post(`${url}/auth/code`, { email });
  const response = await post(`${url}/auth/session`, { email, code: inbox.latest(email)?.code });
  return (await response.json()) as Session;
}

async function post(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response;
}
