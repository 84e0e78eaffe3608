import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {translateFieldError} from '../../logic/forms/translateFieldError';
import {TextField} from './TextField';

/** Binds a `TextField` to react-hook-form, whose error messages are translation keys. */
export function FormTextField({
  control,
  name,
  errorValues,
  ref,
  ...fieldProps
}) {
  const {field, fieldState} = useController({control, name});
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);
  useImperativeHandle(field.ref, () => inputRef.current, []);

  return (
    <TextField
      ref={inputRef}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={translateFieldError(fieldState, errorValues)}
      {...fieldProps}
    />
  );
}
