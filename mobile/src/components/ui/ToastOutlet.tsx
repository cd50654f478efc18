import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { hideToast, useToast } from '@/store/toast';
import { floating } from '@/theme/elevation';
import { TAB_BAR, useBottomClearance } from './clearance';
import { Tap } from './Tap';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

const useSheetOutlets = create(() => ({ ids: [] as string[] }));

/** A sheet covers the whole app, so while any is open the toast shows in the topmost. */
function useIsOnTop(inSheet: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!inSheet) return;
    useSheetOutlets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSheetOutlets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, inSheet]);
  return useSheetOutlets(({ ids }) => ids.at(-1) === (inSheet ? id : undefined));
}

export function ToastOutlet({ inSheet = false }: { inSheet?: boolean }) {
  const onTop = useIsOnTop(inSheet);
  const toast = useToast((state) => (onTop ? state.toast : null));
  const bottom = useBottomClearance() + TAB_BAR.height + TAB_BAR.margin;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-5 items-center"
      style={{ bottom }}
    >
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
    </View>
  );
}
