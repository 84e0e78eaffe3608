import {ENCOURAGEMENT_PHRASES} from '@streamside/functions/domain/activities';

import {Button} from '../../components/buttons/Button';
import {ActionSheet} from '../../components/popups/ActionSheet';
import {usePopup} from '../../components/popups/usePopup';
import {useShowRefusal} from '../../components/popups/useShowRefusal';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {useSendEncouragement} from '../../data/activities';
import {useDisplayName} from '../../data/profiles';
import {translate} from '../../logic/localization/translate';

const PHRASE_ICONS = {
  cheering: 'hand-clap',
  praying: 'hands-pray',
  thankful: 'white-balance-sunny',
  together: 'account-heart-outline',
};

function translatePhrase(phrase) {
  return translate(`activity.encouragement.phrases.${phrase}`);
}

/** Sends one of the fixed phrases to the owner of an activity, replacing `sentPhrase`. */
export function EncourageButton({
  ownerId,
  activityId,
  sentPhrase,
  ...buttonProps
}) {
  const name = useDisplayName(ownerId);
  const sheet = usePopup();
  const {showSnackbar} = useSnackbar();
  const {mutate: sendEncouragement, isPending} = useSendEncouragement({
    onSuccess: (_result, {phrase}) =>
      showSnackbar({
        message: translate('activity.encouragement.sent', {
          phrase: translatePhrase(phrase),
        }),
      }),
    onError: useShowRefusal('activity'),
  });

  return (
    <>
      <Button
        icon={sentPhrase ? 'heart' : 'heart-outline'}
        label={
          sentPhrase
            ? translatePhrase(sentPhrase)
            : translate('activity.encouragement.action')
        }
        isLoading={isPending}
        onPress={() => sheet.open()}
        {...buttonProps}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        title={translate('activity.encouragement.title', {name})}
        actions={ENCOURAGEMENT_PHRASES.map((phrase) => ({
          icon: PHRASE_ICONS[phrase],
          label: translatePhrase(phrase),
          onPress: () => sendEncouragement({ownerId, activityId, phrase}),
        }))}
        onClose={sheet.close}
        testID="activity.encouragementSheet"
      />
    </>
  );
}
