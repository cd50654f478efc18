import {
  getDemoArticle,
  listNews,
  listNewsMarks,
  listNewsSources,
  listRelatedNews,
} from '@apt/contract/api/news';
import { API_PREFIX, toHttpCall } from '@apt/contract/endpoint';
import { slicePage } from '@apt/contract/paging';
import type { Request } from 'express';
import { readDemoArticle } from '../../../usecase/news/demoArticle';
import type { LinkTo } from '../../../usecase/news/describeStories';
import {
  readNewsMarks,
  readNewsPage,
  readNewsSources,
  readRelatedNews,
} from '../../../usecase/news/readNews';
import type { Services } from '../../../usecase/services';
import { route } from '../route';

/** A demo article opens a page of this server, under whatever name the caller reached it. */
function linksFor({ services, request }: { services: Services; request: Request }): LinkTo {
  if (!services.demo) return ({ url }) => url;
  const api = `${request.protocol}://${request.host}${API_PREFIX}`;
  return ({ id }) => api + toHttpCall(getDemoArticle, { params: { id: String(id) } }).url;
}

export const newsRoutes = [
  route(listNews, (call) => readNewsPage(call.services, call.query, linksFor(call))),
  route(listRelatedNews, (call) => readRelatedNews(call.services, call.query, linksFor(call))),
  route(listNewsMarks, (call) => readNewsMarks(call.services, call.query, linksFor(call))),
  route(listNewsSources, async ({ services, query }) => slicePage(await readNewsSources(services), query)),
  route(getDemoArticle, async ({ services, params, response }) => {
    response.send(await readDemoArticle(services, params.id));
  }),
];
