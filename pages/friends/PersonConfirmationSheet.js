import {useDisplayName} from '../../data/profiles';
import {FunctionConfirmationSheet} from '../sync/FunctionConfirmationSheet';

/** Confirms, then calls `functionName` about `userId`. Its text is at `friends.<functionName>`. */
export function PersonConfirmationSheet({userId, ...sheetProps}) {
  const name = useDisplayName(userId);

  return (
    <FunctionConfirmationSheet
      feature="friends"
      input={{otherId: userId}}
      values={{name}}
      {...sheetProps}
    />
  );
}
