import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

/** Returns a form whose `submitForm` passes valid values to `mutation`, one request at a time. */
export function useAuthForm({schema, defaultValues, mutation, onInvalid}) {
  const {control, getValues, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const submitForm = handleSubmit((values) => {
    if (!mutation.isPending) {
      mutation.mutate(values);
    }
  }, onInvalid);
  return {control, getValues, setFocus, submitForm};
}
