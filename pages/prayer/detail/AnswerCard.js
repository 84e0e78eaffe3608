import {useNavigation} from '@react-navigation/native';

import {useFormatInstant} from '../../../data/useFormatInstant';
import {translate} from '../../../logic/localization/translate';
import {useIsOwnRequest} from '../useIsOwnRequest';
import {NoteCard} from './NoteCard';

export function AnswerCard({request}) {
  const navigation = useNavigation();
  const formatInstant = useFormatInstant();
  const isOwn = useIsOwnRequest(request);

  function openEditor() {
    navigation.navigate('PrayerAnswerEditor', {requestId: request.id});
  }

  return (
    <NoteCard
      tone="accent"
      color="accent"
      heading={translate('prayer.answer.answeredOn', {
        date: formatInstant(request.answeredAt),
      })}
      text={request.answerNote}
      editLabel={translate('prayer.answer.editTitle')}
      onEdit={isOwn ? openEditor : undefined}
    />
  );
}
