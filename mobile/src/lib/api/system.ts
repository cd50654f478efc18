import { useDataset } from '@/store/dataset';

export const useIsDemo = (): boolean => useDataset(({ demo }) => demo === true);
