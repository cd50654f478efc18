import type { Ref } from 'react';
import type { View } from 'react-native';

export const useControlName = (label: string): { 'aria-label'?: string; ref?: Ref<View> } => ({
  'aria-label': label,
});
