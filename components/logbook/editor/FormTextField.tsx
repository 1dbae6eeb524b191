import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

/** A TextField bound to one value of the surrounding form. */
export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
