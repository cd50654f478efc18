import { useEffect, useId, useRef } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** iOS takes a modal down a moment after React does. */
const IOS_DISMISSAL_MS = 100;

const useShownSheet = create<{ id: string | null }>(() => ({ id: null }));

const claim = (id: string) => useShownSheet.setState((shown) => ({ id: shown.id ?? id }));
const release = (id: string) => useShownSheet.setState((shown) => (shown.id === id ? { id: null } : shown));

export const useIsAnySheetShown = (): boolean => useShownSheet(({ id }) => id !== null);

/** iOS drops a modal that opens while another is up, so a sheet waits until the one before it has gone. */
export function useSheetTurn(open: boolean, onEnded?: () => void) {
  const id = useId();
  const isUp = useRef(false);
  const visible = useShownSheet((shown) => open && shown.id === id);
  const mayClaim = useShownSheet((shown) => open && shown.id === null);

  useEffect(() => {
    if (mayClaim) claim(id);
    else if (visible) isUp.current = true;
    else if (!isUp.current) release(id);
  }, [id, mayClaim, visible]);
  useEffect(() => () => release(id), [id]);

  function end() {
    isUp.current = false;
    onEnded?.();
    release(id);
  }
  return { visible, end: Platform.OS === 'ios' ? () => void setTimeout(end, IOS_DISMISSAL_MS) : end };
}
