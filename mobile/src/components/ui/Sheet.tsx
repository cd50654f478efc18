import type { PropsWithChildren, ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n/common';
import { UnderTabBar, useBottomClearance } from './clearance';
import { Footer } from './Page';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';
import { useSheetTurn } from './useSheetTurn';

// The modal always listens for Android's back button, which the web reports as an error.
if (Platform.OS === 'web') BackHandler.addEventListener = () => ({ remove() {} });

interface SheetProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** After it has slid away. iOS can present nothing else before then. */
  onHidden?(): void;
  /** One wide button that names the result. */
  footer?: ReactNode;
  /** False for a list that scrolls and pads itself; the sheet then takes its full height. */
  scroll?: boolean;
}

function SheetScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: useBottomClearance() }}
    >
      <View className="gap-4 px-5 pt-1">{children}</View>
    </ScrollView>
  );
}

/** One sheet shows at a time, so none may be rendered within another. */
export function Sheet({
  open,
  title,
  onClose,
  onHidden,
  footer,
  scroll = true,
  children,
}: PropsWithChildren<SheetProps>) {
  const t = useCommonText();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : 220;
  const { top } = useSafeAreaInsets();
  const turn = useSheetTurn(open, onHidden);
  return (
    <Modal
      isVisible={turn.visible}
      aria-label={title}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      onModalHide={turn.end}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, backgroundColor: 'black' }}
        />
      }
      backdropOpacity={0.45}
      deviceWidth={width}
      deviceHeight={height}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top }}
      >
        <View
          className={`max-h-[94%] w-full max-w-page self-center rounded-t-floating bg-surface ${scroll ? '' : 'flex-1'}`}
        >
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-faint" />
          <View className="flex-row items-center gap-3 px-5 py-2">
            <Text variant="section" role="heading" aria-level={2} className="flex-1">
              {title}
            </Text>
            <RoundButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <UnderTabBar value={false}>
            {scroll ? <SheetScroller>{children}</SheetScroller> : <View className="flex-1">{children}</View>}
            {footer ? <Footer>{footer}</Footer> : null}
          </UnderTabBar>
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet inSheet />
    </Modal>
  );
}
