import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToasts, type Toast } from '@/store/toast';
import { floating } from '@/theme/elevation';
import { useIsAnySheetShown } from './useSheetTurn';
import { Tap } from './Tap';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

/** More would cover the screen at large text, so the rest wait their turn. */
const SHOWN_AT_ONCE = 2;

/** Above a sheet's button, or above the tab bar and the map's buttons. */
const LIFT = { inSheet: 84, onPage: 148 };

function ToastCard({ toast }: { toast: Toast }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const shownMs = toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain;
    const timer = setTimeout(() => hideToast(toast.subject), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const { message, subject, action } = toast;
  return (
    <View
      role="alert"
      pointerEvents={action ? 'auto' : 'none'}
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
            hideToast(subject);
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
  const toasts = useToasts((state) => (onTop ? state.toasts : undefined));
  const marginBottom = useSafeAreaInsets().bottom + (inSheet ? LIFT.inSheet : LIFT.onPage);
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <View pointerEvents="box-none" className="mx-5 mt-auto items-center gap-2" style={{ marginBottom }}>
        {toasts?.slice(0, SHOWN_AT_ONCE).map((toast) => (
          <ToastCard key={toast.subject} toast={toast} />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}
