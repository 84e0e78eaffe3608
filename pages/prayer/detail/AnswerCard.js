import {useNavigation} from '@react-navigation/native';

import {translate} from '../../../logic/localization/translate';
import {useFormatInstant} from '../useFormatInstant';
import {NoteCard} from './NoteCard';

export function AnswerCard({request}) {
  const navigation = useNavigation();
  const formatInstant = useFormatInstant();

  return (
    <NoteCard
      tone="accent"
      color="accent"
      heading={translate('prayer.answer.answeredOn', {
        date: formatInstant(request.answeredAt),
      })}
      text={request.answerNote}
      editLabel={translate('prayer.answer.editTitle')}
      onEdit={() =>
        navigation.navigate('PrayerAnswerEditor', {requestId: request.id})
      }
    />
  );
}
