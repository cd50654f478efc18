import { router } from 'expo-router';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n/common';
import { UnderTabBar, useBottomClearance } from './clearance';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

/** A screen opened from a link has nothing behind it, so it goes to the map. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function BackButton() {
  return <RoundButton icon="chevron-back" label={useCommonText()('back')} onPress={goBack} />;
}

/** Stays at the foot of a page or sheet, above the home bar. */
export function Footer({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-hairline bg-surface px-5 pt-3"
      style={{ paddingBottom: Math.max(bottom, 12) }}
    >
      {children}
    </View>
  );
}

interface PageProps {
  /** Text, or an element such as a search box. */
  title: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  /** False for content that scrolls and pads itself. */
  scroll?: boolean;
}

/** A tab's page has a large title, and any other a back button. */
export function Page({ title, actions, footer, scroll = true, children }: PropsWithChildren<PageProps>) {
  const isTab = useContext(UnderTabBar);
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-surface">
      <View className="w-full max-w-page flex-1 self-center" style={{ paddingTop: useSafeAreaInsets().top }}>
        <View className="min-h-16 flex-row items-center gap-2 px-5 py-2">
          {!isTab && <BackButton />}
          <View className={isTab ? 'flex-1' : 'flex-1 pl-1'}>
            {typeof title === 'string' ? (
              <Text role="heading" variant={isTab ? 'title' : 'section'}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          >
            <View className="gap-5 px-5 pt-1">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
