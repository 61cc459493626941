import { setTimeout as sleep } from 'node:timers/promises';
import { APIError, OpenAI } from 'openai';
import { z } from 'zod';
import { storableText } from '@domain/text';
import type { AiModel, AiRequest } from '../ports';

export interface ChatModelOptions {
  /** Of any server that speaks OpenAI-style chat completions. */
  baseUrl: string;
  model: string;
  apiKey?: string;
}

const RETRY_AFTER_MS = 1000;
const MAX_MODEL_NAME = 200;

const usableSchema = z.object({
  model: z.string().nullish(),
  choices: z.tuple(
    [
      z.object({
        finish_reason: z
          .string()
          .nullish()
          .refine((reason) => reason !== 'length' && reason !== 'content_filter'),
        message: z.object({ content: z.string(), refusal: z.literal('').nullish() }),
      }),
    ],
    z.unknown(),
  ),
});

export function createChatModel({ baseUrl, model, apiKey }: ChatModelOptions): AiModel {
  const client = new OpenAI({
    baseURL: baseUrl,
    // The SDK insists on a key, and a null header is its way to send none.
    apiKey: apiKey ?? 'none',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    // Left unset, these would be read from OPENAI_* variables that are meant for another service.
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    // Its own retries sleep for as long as the endpoint asks, whatever the deadline.
    maxRetries: 0,
  });

  const ask = ({ instructions, facts, format }: AiRequest, signal: AbortSignal) =>
    client.chat.completions.create(
      {
        model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: facts },
        ],
        response_format: { type: 'json_schema', json_schema: { ...format, strict: true } },
      },
      { signal },
    );

  return {
    async complete(request, signal) {
      const envelope = await ask(request, signal).catch(async (error: unknown) => {
        if (!isBusy(error)) throw error;
        await sleep(RETRY_AFTER_MS, undefined, { signal });
        return ask(request, signal);
      });
      const usable = usableSchema.safeParse(envelope).data;
      return {
        text: usable?.choices[0].message.content ?? '',
        model: storableText((usable?.model || model).slice(0, MAX_MODEL_NAME)),
      };
    },
  };
}

function isBusy(error: unknown): boolean {
  return error instanceof APIError && (error.status === 429 || error.status >= 500);
}
