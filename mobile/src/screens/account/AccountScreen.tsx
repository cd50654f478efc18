import { router } from 'expo-router';
import { View } from 'react-native';
import { LinkRow, Page, Panel, PillChoice, Section, Text, WideButton } from '@/components/ui';
import { useAccountText } from '@/i18n/account';
import { useNavigationText } from '@/i18n/navigation';
import { useReportText } from '@/i18n/report';
import { useSignInText } from '@/i18n/signIn';
import { usePreferences } from '@/store/preferences';
import { useUser } from '@/store/session';
import { promptSignIn, whenSignedIn } from '@/store/signInPrompt';
import { Permissions } from './Permissions';
import { WaysOut } from './WaysOut';

// Each in its own language, so that someone who cannot read the present one finds theirs.
const LANGUAGE_NAMES = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const;
const THEMES = ['system', 'light', 'dark'] as const;

function Identity() {
  const t = useAccountText();
  const signInText = useSignInText();
  const user = useUser();
  return user ? (
    <Panel>
      <Text variant="label" color="secondary">
        {t('signedInAs')}
      </Text>
      <Text variant="section">{user.email}</Text>
    </Panel>
  ) : (
    <Panel className="gap-3">
      <Text color="secondary">{signInText('why')}</Text>
      <WideButton label={signInText('signIn')} onPress={promptSignIn} />
    </Panel>
  );
}

export function AccountScreen() {
  const t = useAccountText();
  const reportText = useReportText();
  const preferences = usePreferences();
  return (
    <Page title={useNavigationText()('account')}>
      <Identity />
      <View>
        <LinkRow
          icon="flag-outline"
          label={reportText('mine')}
          onPress={() => whenSignedIn(() => router.push('/reports'))}
        />
        <LinkRow icon="chatbubble-outline" label={t('support')} onPress={() => router.push('/support')} />
        <LinkRow icon="library-outline" label={t('credits')} onPress={() => router.push('/credits')} />
      </View>
      <Section title={t('language')}>
        <PillChoice
          wrap
          label={t('language')}
          options={LANGUAGE_NAMES}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
      </Section>
      <Section title={t('theme')}>
        <PillChoice
          wrap
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
      </Section>
      <Permissions />
      <WaysOut />
    </Page>
  );
}
