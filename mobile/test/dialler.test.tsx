import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { Dialler } from '@/components/listings/Dialler';
import { WideButton } from '@/components/ui';
import { renderInApp } from './support/render';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

function pressCall({ permission = 'granted', canDial = true }) {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);
  jest
    .spyOn(Linking, 'openURL')
    .mockClear()
    .mockImplementation(() => (canDial ? Promise.resolve() : Promise.reject(new Error())));
  renderInApp(
    <Dialler advert={{ agency: 'Example', phone: '(02) 0000-0001' }}>
      {(call) => <WideButton label="Call" onPress={call} />}
    </Dialler>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));
}

it('dials the digits of the number', async () => {
  pressCall({});
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:0200000001'));
  expect(screen.queryByText('(02) 0000-0001')).toBeNull();
});

it('shows the number to copy where the permission is denied or the device cannot dial', async () => {
  pressCall(Platform.OS === 'android' ? { permission: 'denied' } : { canDial: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Copy number' }, { timeout: 20_000 }));
  await screen.findByRole('button', { name: 'Copied' });
  expect(setStringAsync).toHaveBeenCalledWith('(02) 0000-0001');
  expect(Linking.openURL).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});
