import { once } from 'node:events';
import { createServer as createHttpServer, type IncomingHttpHeaders } from 'node:http';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { createInbox } from '../../dev/api/inbox';
import { createStandInAi } from '../../dev/api/standInAi';
import type { AiRequest } from '../../server/ports';

export interface ChatRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: {
    model: string;
    messages: [system: { role: string; content: string }, user: { role: string; content: string }];
    response_format: { type: string; json_schema: AiRequest['format'] };
  };
}

/** `stall` sends the headers and then nothing more. */
export type ScriptedReply = { status?: number; body: unknown } | 'stall';

export type SmtpEndpoint = Awaited<ReturnType<typeof startSmtp>>;
export type ChatEndpoint = Awaited<ReturnType<typeof startChatEndpoint>>;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtp(options: SMTPServerOptions = { authOptional: true }) {
  const inbox = createInbox();
  const messages: { to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...options,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      const source = await text(stream);
      messages.push({ to, source });
      await inbox.sendSignInCode(to.join(), /code is (\d+)/.exec(source)?.[1] ?? '');
      done();
    },
  });
  smtp.on('error', () => {});
  const outlet = await listen(smtp.server);
  return { ...outlet, url: `smtp://127.0.0.1:${outlet.port}`, inbox, messages };
}

/** A chat-completions endpoint on loopback. It answers from `script` while that lasts, then as the stand-in. */
export async function startChatEndpoint() {
  const ai = createStandInAi();
  const requests: ChatRequest[] = [];
  const script: ScriptedReply[] = [];

  async function asStandIn(
    { messages, response_format }: ChatRequest['body'],
    signal: AbortSignal,
  ): Promise<ScriptedReply> {
    const [{ content: instructions }, { content: facts }] = messages;
    const reply = await ai.complete({ instructions, facts, format: response_format.json_schema }, signal);
    return { body: completion(reply.text) };
  }

  const server = createHttpServer(async (request, response) => {
    const gone = new AbortController();
    response.on('close', () => gone.abort());
    const body = (await json(request)) as ChatRequest['body'];
    requests.push({ path: request.url, headers: request.headers, body });

    const reply = script.shift() ?? (await asStandIn(body, gone.signal).catch(() => 'stall' as const));
    response.setHeader('Content-Type', 'application/json');
    if (reply === 'stall') response.flushHeaders();
    else response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.body));
  });
  const outlet = await listen(server);
  return { ...outlet, url: `http://127.0.0.1:${outlet.port}/v1`, ai, requests, script };
}

export function completion(content: string | null, choice: object = {}) {
  return {
    model: 'loopback-model',
    choices: [{ finish_reason: 'stop', message: { role: 'assistant', content }, ...choice }],
  };
}

/** A way to a database that can be cut, so that an outage needs no stopping of the server itself. */
export async function startDatabaseRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    near.on('error', () => {}).on('close', () => far.destroy());
    far.on('error', () => {}).on('close', () => near.destroy());
    near.pipe(far).pipe(near);
  });
  const outlet = await listen(relay);
  return { ...outlet, url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${outlet.port}` }).href };
}

/** Listens on a free loopback port. `stop` also drops every connection, and `resume` takes the same port. */
async function listen(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    async resume() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
