import {useSnackbar} from '../../../components/popups/useSnackbar';
import {usePrayerCommit, useStepBack} from '../../../data/prayerCommits';
import {translate} from '../../../logic/localization/translate';
import {isActiveCommit} from '../../../logic/prayer/sharedRequests';

/** Returns `{label, onPress, testID}` of Step back, or null unless the member is praying for `request`. */
export function useStepBackAction(request) {
  const {data: commit} = usePrayerCommit(request);
  const {mutate: stepBack} = useStepBack();
  const {showSnackbar} = useSnackbar();

  if (!isActiveCommit(commit)) {
    return null;
  }
  const message = translate('sharedPrayer.steppedBack');
  return {
    label: translate('sharedPrayer.stepBack'),
    onPress: () =>
      stepBack(request, {onSuccess: () => showSnackbar({message})}),
    testID: 'sharedPrayer.stepBackButton',
  };
}
