import { Asset } from 'expo-asset';

export const readJsonAsset = async (module: number): Promise<unknown> =>
  (await fetch(Asset.fromModule(module).uri)).json();
