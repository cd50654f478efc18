import { getHealth } from '@apt/contract/api/system';
import { useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from './queries';

export const useIsDemo = (): boolean =>
  useQuery({ ...endpointQuery(getHealth, {}), ...KEEP_OFFLINE }).data?.demo ?? false;
