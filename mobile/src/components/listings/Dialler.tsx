import type { ListingAdvert } from '@apt/contract/api/listings';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Sheet, Text, WideButton } from '@/components/ui';
import { useListingText } from '@/i18n/listings';
import { dial, telAddress } from '@/lib/dial';

interface DiallerProps {
  advert: Pick<ListingAdvert, 'agency' | 'phone'> | undefined;
  children(call: () => void, phone: string): ReactNode;
}

/** Dials the advert's agent, or else shows the number to copy. Renders nothing without a number. */
export function Dialler({ advert, children }: DiallerProps) {
  const t = useListingText();
  const [stage, setStage] = useState<'idle' | 'shown' | 'copied' | 'closing'>('idle');
  const phone = advert?.phone;
  if (!phone) return null;

  const call = async () => (await dial(phone)) || setStage('shown');
  const copy = async () => (await setStringAsync(phone)) && setStage('copied');
  const copied = stage === 'copied';
  return (
    <>
      {children(call, phone)}
      {stage !== 'idle' && (
        <Sheet
          open={stage !== 'closing'}
          title={advert.agency ?? t('call')}
          onClose={() => setStage('closing')}
          onHidden={() => setStage('idle')}
          footer={
            <WideButton
              icon={copied ? 'checkmark' : 'copy-outline'}
              label={t(copied ? 'copied' : 'copy')}
              onPress={copy}
            />
          }
        >
          <Text variant="title" selectable>
            {phone}
          </Text>
          <Text variant="label" color="secondary">
            {t('cannotDial')}
          </Text>
          {Platform.OS === 'web' && (
            <WideButton
              look="quiet"
              label={t('openPhoneApp')}
              onPress={() => Linking.openURL(telAddress(phone))}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
