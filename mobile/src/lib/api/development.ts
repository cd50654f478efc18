import { getDevelopmentArea, listDevelopmentAreas } from '@apt/contract/api/development';
import type { RequestOf } from '@apt/contract/endpoint';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { endpointQuery, pagedQuery } from './queries';

export const useZones = (query: RequestOf<typeof listDevelopmentAreas>['query']) =>
  useInfiniteQuery(pagedQuery(listDevelopmentAreas, { query: { limit: 20, ...query } }));

export const useZone = (id: string | null | undefined) =>
  useQuery({ ...endpointQuery(getDevelopmentArea, { params: { id: id ?? '' } }), enabled: Boolean(id) });
