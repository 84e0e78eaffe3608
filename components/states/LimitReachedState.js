import {translate} from '../../logic/localization/translate';
import {EmptyState} from './EmptyState';

/** States a limit; `message` says when it resets or how to raise it. */
export function LimitReachedState(stateProps) {
  return (
    <EmptyState
      icon="timer-sand"
      color="accent"
      title={translate('common.limitTitle')}
      {...stateProps}
    />
  );
}
