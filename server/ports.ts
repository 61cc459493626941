import type { Prompt } from '@domain/ai/prompt';

export interface Mailer {
  /** Rejects when the message was not accepted for delivery. */
  sendSignInCode(address: string, code: string): Promise<void>;
}

export interface AiRequest extends Prompt {
  /** The JSON Schema that the answer must fit, and its name. */
  format: { name: string; schema: Record<string, unknown> };
}

interface AiReply {
  /** Empty when the model refused or was cut short. */
  text: string;
  model: string;
}

export interface AiModel {
  /** Rejects when the model can't be reached, and as soon as `signal` aborts. */
  complete(request: AiRequest, signal: AbortSignal): Promise<AiReply>;
}

/** What an entry point hands in. */
export interface Ports {
  mailer: Mailer;
  ai: AiModel;
  clock: () => Date;
}
