import type { RefObject } from 'react';
import type { View } from 'react-native';

export const useControlName = (label?: string): { 'aria-label'?: string; ref?: RefObject<View | null> } => ({
  'aria-label': label,
});
