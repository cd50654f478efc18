import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { BareInput, type BareInputProps } from './BareInput';
import { Text } from './Text';

interface LabelledInputProps extends BareInputProps {
  hint?: string;
  error?: string;
}

export function LabelledInput({ hint, error, className = '', ...props }: LabelledInputProps) {
  const shape = `${props.multiline ? 'min-h-28' : 'min-h-12'} ${error ? 'border-red' : 'border-hairline'}`;
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" weight="strong">
        {props.label}
      </Text>
      <BareInput
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-field border bg-muted px-3.5 py-3 ${shape}`}
        {...props}
      />
      {error || hint ? (
        <Text variant="caption" role={error ? 'alert' : undefined} color={error ? 'redText' : 'secondary'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormInputProps<Values extends FieldValues, Output> extends Omit<LabelledInputProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Shown while the form's schema refuses the field. */
  invalidText: string;
}

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...props
}: FormInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabelledInput
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? invalidText : undefined}
      {...props}
    />
  );
}
