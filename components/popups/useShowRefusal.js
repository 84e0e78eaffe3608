import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {useSnackbar} from './useSnackbar';

/** Returns a function that shows the error of a request of `feature` in the snackbar. */
export function useShowRefusal(feature) {
  const {showSnackbar} = useSnackbar();
  return (error) => showSnackbar({message: getRefusalMessage(error, feature)});
}
