import axios from 'axios';
import type { AiSetting } from '../../dev/api/standInAi';
import type { Servers } from './servers';

/** Sets how the stand-in model answers. The setting names a ticker, since tests share the server. */
export async function setAiMode(servers: Servers, setting: AiSetting & { ticker: string }): Promise<void> {
  await axios.post(`${servers.api.url}/dev/ai`, setting, { proxy: false });
}
