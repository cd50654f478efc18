import { z } from 'zod';
import { faultOf } from '../../domain/sync/faults';
import type { PortalClient, PortalReply } from './portalClient';

const SERVICE_PATH = '/api/ApplyhomeInfoDetailSvc/v1';

const answer = z.object({ data: z.array(z.unknown()), matchCount: z.number() });
const failure = z.object({ code: z.number().int() });

async function readRecords(reply: PortalReply) {
  let body: unknown;
  try {
    body = JSON.parse(reply.text);
  } catch {
    throw faultOf(reply);
  }
  const page = answer.safeParse(body).data;
  if (!page) throw faultOf(reply, failure.safeParse(body).data?.code);
  return { rows: page.data, total: page.matchCount };
}

/** Every record of one of 청약홈's operations. All years fit in a few pages, so no filter is needed. */
export const fetchRecords = (client: PortalClient, baseUrl: string, operation: string): Promise<unknown[]> =>
  client.readAll({
    address: `${baseUrl.replace(SERVICE_PATH, '').replace(/\/$/, '')}${SERVICE_PATH}/${operation}`,
    queryFor: (page) => ({ page: String(page), perPage: '1000' }),
    read: readRecords,
  });
