import {Notice} from '../../components/states/Notice';
import {translate} from '../../logic/localization/translate';

/** Replaces, for a moderator, a hidden person's content. */
export function HiddenContentNotice({message, onReview}) {
  return (
    <Notice
      tone="info"
      icon="eye-off-outline"
      message={message}
      actionLabel={translate('feed.review')}
      onAction={onReview}
    />
  );
}
