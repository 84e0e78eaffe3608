import {useNavigation} from '@react-navigation/native';

import {useSnackbar} from '../../components/popups/useSnackbar';
import {useSetCompletionDate} from '../../data/challenges';
import {translate} from '../../logic/localization/translate';

/**
 * Returns a function that completes a day on `date`, or undoes it when `date`
 * is null. The last completion opens the finish page; with `offersUndo`, any
 * other shows a snackbar that can revert it.
 */
export function useCompleteDay() {
  const navigation = useNavigation();
  const {mutate: setCompletionDate} = useSetCompletionDate();
  const {showSnackbar} = useSnackbar();

  return ({offersUndo = false, ...completion}) => {
    function handleSuccess({status, challengeId}) {
      if (status === 'completed') {
        navigation.navigate('ChallengeFinish', {challengeId});
      } else if (offersUndo) {
        showSnackbar({
          message: translate('challenges.dayDone', {
            number: completion.dayIndex + 1,
          }),
          actionLabel: translate('common.undo'),
          onAction: () => setCompletionDate({...completion, date: null}),
        });
      }
    }
    setCompletionDate(completion, {onSuccess: handleSuccess});
  };
}
