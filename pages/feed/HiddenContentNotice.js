import {Notice} from '../../components/states/Notice';
import {translate} from '../../logic/localization/translate';

/** Replaces, for a moderator, a hidden person's content of `kind`: post, resource or comment. */
export function HiddenContentNotice({kind, onReview}) {
  return (
    <Notice
      tone="info"
      icon="eye-off-outline"
      message={translate(`feed.${kind}.hidden`)}
      actionLabel={translate('feed.review')}
      onAction={onReview}
    />
  );
}
