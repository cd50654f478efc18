import { readMinistryReply, type ReplyItem } from '../../domain/deals/ministryReply';
import { faultOf } from '../../domain/sync/faults';
import type { PortalClient, PortalReply } from './portalClient';

function readDeals(reply: PortalReply) {
  const answer = readMinistryReply(reply.text);
  if (answer.ok) return { rows: answer.items, total: answer.totalCount };
  throw faultOf(reply, Number(answer.code));
}

/** The deals of one of the ministry's services, in one district and month. */
export function fetchDeals(
  client: PortalClient,
  service: string,
  { districtCode, month }: { districtCode: string; month: string },
): Promise<ReplyItem[]> {
  const { ministryUrl, renamed } = client.portal;
  const name = `RTMSDataSvc${renamed[service] ?? service}`;
  return client.readAll({
    address: `${ministryUrl.replace(/(\/1613000)?\/?$/, '')}/1613000/${name}/get${name}`,
    queryFor: (page) => ({
      LAWD_CD: districtCode,
      DEAL_YMD: month.replace('-', ''),
      pageNo: String(page),
      numOfRows: '9999',
    }),
    read: readDeals,
  });
}
