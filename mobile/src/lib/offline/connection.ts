import { DEMO_HEADER, getHealth } from '@apt/contract/api/system';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AxiosError, CanceledError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { AppState } from 'react-native';
import { useDataset } from '@/store/dataset';
import { callApi, http } from '../api/client';
import { adoptDataset } from './adoptDataset';

const RECHECK_MS = 3000;
/** A proxy's word that the server behind it is gone. */
const GATEWAY_STATUSES = [502, 504];

const wentUnanswered = (error: unknown): boolean =>
  isAxiosError(error) && (!error.response || GATEWAY_STATUSES.includes(error.response.status));

async function isServerThere(): Promise<boolean> {
  try {
    await adoptDataset((await callApi(getHealth, {})).demo);
    return true;
  } catch (error) {
    return !wentUnanswered(error);
  }
}

let checking: Promise<void> | undefined;

/** "Online" means that our server answers, which a connected network does not promise. */
function checkServer(): Promise<void> {
  checking ??= isServerThere().then((isThere) => {
    checking = undefined;
    onlineManager.setOnline(isThere);
  });
  return checking;
}

/** An answer from the other dataset is about whatever has the same id there, so no screen may get it. */
async function withholdIfDatasetChanged({ config, headers }: AxiosResponse): Promise<void> {
  const held = useDataset.getState().demo;
  const served: unknown = headers[DEMO_HEADER];
  if (config.url === getHealth.path || !served || served === String(held)) return;
  await checkServer();
  if (held !== null && held !== useDataset.getState().demo) throw new CanceledError();
}

async function explainFailure(error: AxiosError): Promise<never> {
  if (error.response) await withholdIfDatasetChanged(error.response);
  const timedOut = error.code === AxiosError.ECONNABORTED;
  if (error.config?.url !== getHealth.path && wentUnanswered(error) && !isCancel(error)) {
    const checked = checkServer();
    // After a timeout the retry toast is already due.
    if (!timedOut) await checked;
  }
  throw error;
}

/** Keeps `onlineManager` and `focusManager` true to the device, and gives the function that stops it. */
export function watchConnection(): () => void {
  // Left on, NetInfo would test the internet by calling Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const interceptor = http.interceptors.response.use(async (response) => {
    await withholdIfDatasetChanged(response);
    return response;
  }, explainFailure);
  const stopNetwork = NetInfo.addEventListener(() => void checkServer());
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') void checkServer();
  });
  const recheck = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void checkServer();
  }, RECHECK_MS);
  void checkServer();

  return () => {
    http.interceptors.response.eject(interceptor);
    stopNetwork();
    appState.remove();
    clearInterval(recheck);
  };
}
