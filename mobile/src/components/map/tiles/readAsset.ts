import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Android keeps assets as resources, which `downloadAsync` copies to a file. On iOS they are files already. */
export async function readJsonAsset(module: number): Promise<unknown> {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return JSON.parse(await new File(localUri!).text());
}
