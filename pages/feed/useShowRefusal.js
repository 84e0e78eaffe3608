import {useSnackbar} from '../../components/popups/useSnackbar';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';

/** Returns a function that shows the error of a feed request in the snackbar. */
export function useShowRefusal() {
  const {showSnackbar} = useSnackbar();
  return (error) => showSnackbar({message: getRefusalMessage(error, 'feed')});
}
