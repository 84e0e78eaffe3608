import {useMutation} from '@tanstack/react-query';

import {useServices} from '../../services/ServicesContext';
import {callFunction} from './callFunction';

/** Returns a mutation whose variables are the input of the callable `name`. */
export function useFunctionMutation(name, options) {
  const {backend} = useServices();
  return useMutation({
    mutationFn: (input) => callFunction(backend, name, input),
    ...options,
  });
}
