import {useNavigation} from '@react-navigation/native';

import {CheckButton} from '../../components/buttons/CheckButton';
import {extendTestID} from '../../components/extendTestID';
import {ListRow} from '../../components/lists/ListRow';
import {useBibleTranslation} from '../../data/bible';
import {translate} from '../../logic/localization/translate';
import {formatReading} from '../../logic/readingPlans/passages';

/** Renders a `ListRow` that opens the reading of `day`, with its checkbox. */
export function DayRow({planId, day, onToggle, testID, ...rowProps}) {
  const navigation = useNavigation();
  const reading = formatReading(day.reading, useBibleTranslation());

  return (
    <ListRow
      title={reading}
      titleVariant="title"
      onPress={() =>
        navigation.navigate('ReadingPlanDay', {planId, dayId: day.id})
      }
      trailing={
        <CheckButton
          isChecked={Boolean(day.readDate)}
          label={translate('readingPlans.day.checkLabel', {reading})}
          onPress={() => onToggle(day)}
          testID={extendTestID(testID, 'checkButton')}
        />
      }
      testID={testID}
      {...rowProps}
    />
  );
}
