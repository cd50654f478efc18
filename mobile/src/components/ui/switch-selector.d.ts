declare module 'react-native-switch-selector' {
  import type { ComponentType } from 'react';

  const SwitchSelector: ComponentType<{
    options: { label: string; value: number }[];
    initial: number;
    value: number;
    disableValueChangeOnPress: boolean;
    onPress(): void;
    height: number;
    backgroundColor: string;
    buttonColor: string;
    animationDuration: number;
  }>;
  export default SwitchSelector;
}
