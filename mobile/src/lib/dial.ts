import { Linking, PermissionsAndroid, Platform } from 'react-native';

/** Only digits and a leading plus reach the dialler, so a number cannot carry a service code. */
export const telAddress = (phone: string): string => `tel:${phone.replace(/(?!^\+)\D/g, '')}`;

/** False where the permission is denied or the device cannot dial. A browser never says whether it can. */
export async function dial(phone: string): Promise<boolean> {
  if (Platform.OS === 'web') return false;
  if (
    Platform.OS === 'android' &&
    (await PermissionsAndroid.request('android.permission.CALL_PHONE')) !== 'granted'
  )
    return false;
  return Linking.openURL(telAddress(phone)).then(
    () => true,
    () => false,
  );
}
