import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useControlName } from './useControlName';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const DISABLED = { opacity: 0.4 };
const DIMMED = { opacity: 0.75 };
const PRESSED = { ...DIMMED, transform: [{ scale: 0.97 }] };

export function Tap({
  label,
  'aria-label': spoken = label,
  onPress,
  role = 'button',
  style,
  disabled,
  ...props
}: TapProps) {
  const [held, setHeld] = useState(false);
  const pressedLook = useReducedMotion() ? DIMMED : PRESSED;
  return (
    <Pressable
      role={role}
      {...useControlName(spoken)}
      disabled={disabled}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      onPress={() => {
        if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      }}
      style={[style, held && pressedLook, disabled && DISABLED]}
      {...props}
    />
  );
}
