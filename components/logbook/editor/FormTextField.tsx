import { useController, type FieldPathByValue } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/TextField';
import type { ContactFormValues } from '@/core/logbook/contactForm';

interface FormTextFieldProps extends TextFieldProps {
  name: FieldPathByValue<ContactFormValues, string>;
}

/** A TextField bound to one value of the surrounding contact form. */
export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ContactFormValues, typeof name>({ name });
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
