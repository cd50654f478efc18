import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast, type Toast } from '@/store/toast';
import { floating } from '@/theme/elevation';
import { useIsAnySheetShown } from './useSheetTurn';
import { Tap } from './Tap';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

/** Above a sheet's button, or above the tab bar and the map's buttons. */
const LIFT = { inSheet: 84, onPage: 148 };

function ToastCard({ toast }: { toast: Toast }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  const { message, action } = toast;
  return (
    <View
      role="alert"
      className="min-h-12 max-w-full flex-row items-center gap-3 rounded-card bg-body px-4"
      style={floating}
    >
      <Text variant="label" color="surface" className="shrink py-3">
        {message}
      </Text>
      {action && (
        <Tap
          label={action.label}
          className="min-h-11 justify-center"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" weight="heavy" color="surface" className="underline">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** A sheet covers the whole app, so while one is open the toast shows in it. */
export function ToastOutlet({ inSheet = false }: { inSheet?: boolean }) {
  const onTop = useIsAnySheetShown() === inSheet;
  const toast = useToast((state) => (onTop ? state.toast : null));
  const marginBottom = useSafeAreaInsets().bottom + (inSheet ? LIFT.inSheet : LIFT.onPage);
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <View
        pointerEvents={toast?.action ? 'box-none' : 'none'}
        className="mx-5 mt-auto items-center"
        style={{ marginBottom }}
      >
        {toast && <ToastCard toast={toast} />}
      </View>
    </KeyboardAvoidingView>
  );
}
