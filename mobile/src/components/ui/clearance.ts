import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR = { height: 58, margin: 10 };

export const UnderTabBar = createContext(false);

/** The room that content leaves below itself, for the home bar and the floating tab bar. */
export const useBottomClearance = (): number => {
  const underTabBar = useContext(UnderTabBar);
  return useSafeAreaInsets().bottom + (underTabBar ? TAB_BAR.height + TAB_BAR.margin : 0) + 16;
};
