import { View } from 'react-native';
import { useCommonText } from '@/i18n/common';
import { useRoomForText } from '@/theme/useFontScale';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface QueryBoxProps extends BareInputProps {
  value: string;
  onChangeText(text: string): void;
}

export function QueryBox({ className = '', ...props }: QueryBoxProps) {
  const t = useCommonText();
  return (
    <View className={`justify-center ${className}`}>
      <BareInput
        placeholder={useRoomForText() === 'usual' ? props.label : t('search')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        className={`min-h-12 w-full rounded-card bg-muted pl-11 ${props.value ? 'pr-11' : 'pr-2'}`}
        {...props}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search-outline" color="secondary" />
      </View>
      {props.value !== '' && (
        <Tap
          label={t('clear')}
          onPress={() => props.onChangeText('')}
          className="absolute right-0 h-11 w-11 items-center justify-center"
        >
          <Icon name="close-circle" size={18} color="secondary" />
        </Tap>
      )}
    </View>
  );
}
