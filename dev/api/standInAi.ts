import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { AiModel, AiRequest } from '../../server/ports';
import { cannedCritique, cannedSummary, STAND_IN_MODEL } from './cannedAnswers';

export const aiSettingSchema = z.object({
  mode: z.enum(['canned', 'malformed', 'delay']),
  /** How long `delay` waits before its canned answer. */
  delayMs: z.int().min(0).max(3_600_000).optional(),
  /** Limits the setting to prompts about this ticker, so that tests can run side by side. */
  ticker: z.string().optional(),
});

type AiSetting = z.output<typeof aiSettingSchema>;

export interface StandInAi extends AiModel {
  set(setting: AiSetting): void;
  /** Keeps every answer back until the returned function is called. */
  hold(): () => void;
  /** Back to canned answers for every ticker, with no requests on record. */
  reset(): void;
  requests: AiRequest[];
}

/** Just past the server's limit. */
const DEFAULT_DELAY_MS = 61_000;
const EVERY_TICKER = '';

export function createStandInAi(): StandInAi {
  const settings = new Map<string, AiSetting>();
  const requests: AiRequest[] = [];
  let gate: EventEmitter | null = null;

  function release(): void {
    gate?.emit('open');
    gate = null;
  }

  function settingFor({ facts }: AiRequest): AiSetting {
    const own = [...settings].find(([ticker]) => facts.includes(`"ticker":${JSON.stringify(ticker)}`));
    return own?.[1] ?? settings.get(EVERY_TICKER) ?? { mode: 'canned' };
  }

  return {
    requests,
    set(setting) {
      settings.set(setting.ticker?.toUpperCase() ?? EVERY_TICKER, setting);
    },
    hold() {
      gate = new EventEmitter().setMaxListeners(0);
      return release;
    },
    reset() {
      release();
      settings.clear();
      requests.length = 0;
    },
    async complete(request, signal) {
      requests.push(request);
      if (gate) await once(gate, 'open', { signal });
      const { mode, delayMs = DEFAULT_DELAY_MS } = settingFor(request);
      if (mode === 'delay') await sleep(delayMs, undefined, { signal });
      const text = JSON.stringify(
        request.format.name === 'analysis' ? cannedCritique(request) : cannedSummary(request),
      );
      return { text: mode === 'malformed' ? text.slice(0, -2) : text, model: STAND_IN_MODEL };
    },
  };
}
