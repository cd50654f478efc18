import { createDeviceStore } from './deviceStore';

/** Whether what this device holds came from the demo. Null until a server has answered. */
export const useDataset = createDeviceStore('dataset', { demo: null as boolean | null });
