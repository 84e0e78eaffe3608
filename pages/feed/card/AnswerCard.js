import {memo} from 'react';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Card} from '../../../components/layout/Card';
import {Notice} from '../../../components/states/Notice';
import {getPostExcerpt} from '../../../logic/feed/excerpt';
import {translate} from '../../../logic/localization/translate';
import {useOpenRequest} from '../../prayer/useOpenRequest';
import {Byline} from '../Byline';
import {PostText} from '../PostText';

/** Renders an answered prayer request in the feed of `groupId`. Its title opens the request. */
export const AnswerCard = memo(function AnswerCard({
  request,
  answeredAt,
  groupId,
  authorRole,
}) {
  const openRequest = useOpenRequest(request, groupId);

  return (
    <Card testID={`answer.${request.id}`}>
      <Byline
        content={{authorId: request.addedById, createdAt: answeredAt}}
        authorRole={authorRole}
      />
      <AppPressable onPress={openRequest}>
        <Notice
          icon="white-balance-sunny"
          title={translate('feed.answered')}
          message={request.title}
        />
      </AppPressable>
      {request.answerNote !== '' && (
        <PostText text={getPostExcerpt(request.answerNote)} />
      )}
    </Card>
  );
});
