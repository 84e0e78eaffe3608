import {Button} from '../../components/buttons/Button';
import {useIsOnline} from '../../services/useIsOnline';
import {SaveStatus} from './SaveStatus';

export function SaveFooter({mutation, label, isDisabled = false, onSave}) {
  const isOnline = useIsOnline();
  return (
    <>
      <SaveStatus error={mutation.error} />
      <Button
        label={label}
        // Stays set during the exit transition, so a second tap saves nothing.
        isLoading={mutation.isPending || mutation.isSuccess}
        isDisabled={isDisabled || !isOnline}
        onPress={onSave}
        testID="feed.saveButton"
      />
    </>
  );
}
