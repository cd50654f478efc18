import { View } from 'react-native';
import { Notice, Page, Text } from '@/components/ui';
import { useAccountText } from '@/i18n/account';
import { useCreditsText } from '@/i18n/credits';
import { useIsDemo } from '@/lib/api/system';

const SUBJECTS = [
  'deals',
  'complexes',
  'regions',
  'map',
  'economy',
  'schools',
  'lottery',
  'news',
  'design',
] as const;

export function CreditsScreen() {
  const t = useCreditsText();
  const demo = useIsDemo();
  return (
    <Page title={useAccountText()('credits')}>
      {demo && <Notice message={t('demo')} />}
      {SUBJECTS.map((subject) => (
        <View key={subject}>
          <Text weight="strong">{t(subject)}</Text>
          <Text variant="label" color="secondary">
            {t(`${subject}Source`)}
          </Text>
        </View>
      ))}
    </Page>
  );
}
