import { listAuditEntries } from '@apt/contract/api/audit';
import {
  amendDeal,
  checkOperator,
  downloadIncomplete,
  enterDeal,
  joinProperties,
  listImports,
  listIncomplete,
  listPartners,
  releaseFeed,
  takeBackImport,
  type EnteredDeal,
} from '@apt/contract/api/console';
import { slicePage } from '@apt/contract/paging';
import type { StoredDeal } from '../../../domain/deals/deal';
import { readAuditLog } from '../../../usecase/console/auditLog';
import { incompleteAsCsv, readIncomplete } from '../../../usecase/console/incompleteProperties';
import { readPastImports } from '../../../usecase/console/pastImports';
import { addDeal, correctDeal } from '../../../usecase/deals/editDeals';
import { mergeProperties, type MergedProperties } from '../../../usecase/deals/mergeProperties';
import { undoImport } from '../../../usecase/imports/undoImport';
import { listPartnerFeeds, releaseHeldFeed } from '../../../usecase/listings/partnerFeeds';
import { route } from '../route';

const toEnteredDeal = (deal: StoredDeal): EnteredDeal => {
  const { id, propertyId, kind, dealDate, areaM2, floor, price, monthlyRent, cancelled } = deal;
  const ids = { id: String(id), propertyId: String(propertyId) };
  return { ...ids, kind, dealDate, areaM2, floor, price, monthlyRent, cancelled };
};

const toNamed = ({ id, name, address }: MergedProperties['kept']) => ({ id: String(id), name, address });

export const consoleRoutes = [
  route(checkOperator, ({ services }) => ({ demo: services.demo })),
  route(enterDeal, async ({ services, body }) => {
    const { deal, added } = await addDeal(services, body);
    return { deal: toEnteredDeal(deal), added };
  }),
  route(amendDeal, async ({ services, params, body }) => {
    const { before, deal } = await correctDeal(services, params.id, body);
    return { before: toEnteredDeal(before), deal: toEnteredDeal(deal) };
  }),
  route(joinProperties, async ({ services, body }) => {
    const { kept, removed } = await mergeProperties(services, body);
    return { kept: toNamed(kept), removed: toNamed(removed) };
  }),
  route(listIncomplete, ({ services, query }) => readIncomplete(services, query)),
  route(downloadIncomplete, async ({ services, query, response }) => {
    const csv = await incompleteAsCsv(services, query);
    response.attachment('incomplete-properties.csv').send(csv);
  }),
  route(listImports, ({ services, query }) => readPastImports(services, query)),
  route(takeBackImport, ({ services, params }) => undoImport(services, params.id)),
  route(listPartners, async ({ services, query }) => slicePage(await listPartnerFeeds(services), query)),
  route(releaseFeed, ({ services, params }) => releaseHeldFeed(services, params.id)),
  route(listAuditEntries, ({ services, query }) => readAuditLog(services, query)),
];
