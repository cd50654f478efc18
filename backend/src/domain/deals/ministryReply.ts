import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

/** One deal: its tags and their text. */
export type ReplyItem = Record<string, string>;

export type MinistryReply =
  | { ok: true; items: ReplyItem[]; totalCount: number }
  /** `code` is null for a body that is no reply at all, such as `Unauthorized` or one that was cut off. */
  | { ok: false; code: string | null; message: string };

const SUCCESS_CODES = ['000', '00'];
const NO_DATA_CODE = '03';

const parser = new XMLParser({ parseTagValue: false, htmlEntities: true, isArray: (tag) => tag === 'item' });

const text = z.string().catch('');
const items = z.object({ item: z.array(z.record(z.string(), text).catch({})) }).catch({ item: [] });

const answer = z.object({
  response: z.object({
    header: z.object({ resultCode: z.string(), resultMsg: text }),
    body: z.object({ items, totalCount: text }).catch({ items: { item: [] }, totalCount: '' }),
  }),
});

const gatewayFailure = z.object({
  OpenAPI_ServiceResponse: z.object({
    cmmMsgHeader: z.object({ returnReasonCode: z.string(), returnAuthMsg: text, errMsg: text }),
  }),
});

/** Reads a body from the ministry's API, whichever HTTP status it came with. */
export function readMinistryReply(xml: string): MinistryReply {
  if (xml.includes('<!ENTITY'))
    return {
      ok: false,
      code: null,
      message: 'It declares XML entities, which no reply of the ministry does',
    };
  let document: unknown;
  try {
    document = parser.parse(xml.trimStart(), true);
  } catch (error) {
    return {
      ok: false,
      code: null,
      message: `It is not whole XML: ${(error as Error).message.slice(0, 200)}`,
    };
  }

  const failure = gatewayFailure.safeParse(document).data?.OpenAPI_ServiceResponse.cmmMsgHeader;
  if (failure?.returnReasonCode === NO_DATA_CODE) return { ok: true, items: [], totalCount: 0 };
  if (failure)
    return { ok: false, code: failure.returnReasonCode, message: failure.returnAuthMsg || failure.errMsg };

  const response = answer.safeParse(document).data?.response;
  if (!response) return { ok: false, code: null, message: 'It has no result code' };
  const { header, body } = response;
  if (header.resultCode === NO_DATA_CODE) return { ok: true, items: [], totalCount: 0 };
  if (!SUCCESS_CODES.includes(header.resultCode))
    return { ok: false, code: header.resultCode, message: header.resultMsg };
  return { ok: true, items: body.items.item, totalCount: Number(body.totalCount) || body.items.item.length };
}
