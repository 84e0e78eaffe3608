import {View} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {useReminderCaption} from '../useReminderCaption';
import {WeekdayDots} from '../WeekdayDots';

export function ReminderSummary({entry}) {
  const caption = useReminderCaption(entry);
  const {repeat, days, linkType} = entry.reminder;

  return (
    <View>
      <AppText color="onSurfaceVariant">{caption}</AppText>
      {repeat === 'weekly' && linkType !== 'group' && (
        <WeekdayDots days={days} />
      )}
    </View>
  );
}
