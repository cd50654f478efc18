import { readMinistryReply, type ReplyItem } from '../../domain/deals/ministryReply';
import { faultOf } from '../../domain/sync/faults';
import { spawnWorker, type RunningWorker } from '../workers/worker';
import type { PortalClient, PortalReply } from './portalClient';
import type { ReplyReader } from './replyReader';

/** A longer answer is parsed in a thread, or the server's readers would wait for it. */
const SHORT_ANSWER_LENGTH = 20_000;

/** Close it after use. */
export class Ministry {
  private reader?: RunningWorker<ReplyReader>;

  constructor(private readonly client: PortalClient) {}

  /** The deals of one service, in one district and month. */
  fetchDeals(service: string, districtCode: string, month: string): Promise<ReplyItem[]> {
    const { ministryUrl, renamed } = this.client.portal;
    const name = `RTMSDataSvc${renamed[service] ?? service}`;
    return this.client.readAll({
      address: `${ministryUrl.replace(/(\/1613000)?\/?$/, '')}/1613000/${name}/get${name}`,
      queryFor: (page) => ({
        LAWD_CD: districtCode,
        DEAL_YMD: month.replace('-', ''),
        pageNo: String(page),
        numOfRows: '9999',
      }),
      read: (reply) => this.readDeals(reply),
    });
  }

  async close(): Promise<void> {
    await this.reader?.stop();
  }

  private async readDeals(reply: PortalReply) {
    const parser =
      reply.text.length > SHORT_ANSWER_LENGTH
        ? (this.reader ??= spawnWorker<ReplyReader>(new URL('./replyReader.ts', import.meta.url))).api
        : { readMinistryReply };
    const answer = await parser.readMinistryReply(reply.text);
    if (answer.ok) return { rows: answer.items, total: answer.totalCount };
    throw faultOf(reply, Number(answer.code));
  }
}
