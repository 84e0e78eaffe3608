import {PersonConfirmationSheet} from './PersonConfirmationSheet';

/** Confirms and blocks `userId`. Render it only while it is open. */
export function BlockSheet({userId, onClose}) {
  return (
    <PersonConfirmationSheet
      functionName="blockUser"
      userId={userId}
      isDestructive
      onClose={onClose}
    />
  );
}
