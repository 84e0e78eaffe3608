import {useDisplayName} from '../../data/profiles';
import {FunctionConfirmationSheet} from '../sync/FunctionConfirmationSheet';

/** Renders a `FunctionConfirmationSheet` for a callable that takes `userId` as its `otherId`. */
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
