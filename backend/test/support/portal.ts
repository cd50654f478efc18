import { apiReply } from './dealFiles';
import { startLoopback } from './loopback';

export const SERVICE_KEY = 'invented+key/for+tests==';

/** A gateway's failure. It quotes the request, key and all, as error pages do. */
export const gatewayError =
  (code, status = 200) =>
  (request, response) =>
    response.writeHead(status).end(
      `<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg>
    <returnAuthMsg><![CDATA[${request.url} ${SERVICE_KEY}]]></returnAuthMsg>
    <returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`,
    );

export const plainAnswer =
  (text, status = 200) =>
  (_request, response) =>
    response.writeHead(status).end(text);

const monthOf = (item) => item.dealYear + item.dealMonth.padStart(2, '0');

/**
 * Stands in for data.go.kr. `data` holds the rows of each service or operation that was applied for.
 * `fault(call)` may give a handler to answer in its place.
 */
export async function startPortal() {
  const server = await startLoopback((request, response) => {
    const { pathname, searchParams } = new URL(request.url, server.url);
    const query = Object.fromEntries(searchParams);
    const [, service, operation] =
      /^\/1613000\/RTMSDataSvc(\w+)\/getRTMSDataSvc\1$|^\/api\/ApplyhomeInfoDetailSvc\/v1\/(\w+)$/.exec(
        pathname,
      ) ?? [];
    const page = Number(query.pageNo ?? query.page);
    const call = { name: service ?? operation, district: query.LAWD_CD, month: query.DEAL_YMD, page };
    portal.calls.push(call);

    const faulty = call.name ? portal.fault(call) : plainAnswer('API not found', 404);
    if (faulty) return faulty(request, response);
    const rows = query.serviceKey === SERVICE_KEY && portal.data[call.name];
    if (!rows)
      return (service ? gatewayError('30', 403) : plainAnswer('{"code":-4}', 401))(request, response);

    const size = Math.min(portal.pageSize, Number(query.numOfRows ?? query.perPage ?? 10));
    const all = service
      ? rows.filter((item) => item.sggCd === call.district && monthOf(item) === call.month)
      : rows;
    const data = all.slice((page - 1) * size, page * size);
    response.end(service ? apiReply(data, all.length) : JSON.stringify({ data, matchCount: all.length }));
  });
  const portal = {
    ...server,
    data: {} as Record<string, object[]>,
    calls: [] as object[],
    pageSize: Infinity,
    fault: (_call) => undefined,
    environment: { MOLIT_SERVICE_KEY: SERVICE_KEY, MOLIT_BASE_URL: server.url },
  };
  return portal;
}
