import { View } from 'react-native';
import { useCommonText } from '@/i18n/common';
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
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        className="min-h-12 w-full rounded-card bg-muted px-11"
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
