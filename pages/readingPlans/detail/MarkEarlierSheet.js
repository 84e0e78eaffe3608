import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Sheet} from '../../../components/popups/Sheet';
import {useBibleTranslation} from '../../../data/bible';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {
  buildEarlierReadDates,
  createMarkEarlierSchema,
  suggestDayNumber,
} from '../../../logic/readingPlans/markEarlier';
import {formatReading} from '../../../logic/readingPlans/passages';
import {getProgress} from '../../../logic/readingPlans/progress';

/** Marks every day read up to a day number that the member enters. */
export function MarkEarlierSheet({days, onSave, onClose}) {
  const today = useToday();
  const translation = useBibleTranslation();
  const limits = {min: getProgress(days).nextDay.number, max: days.length};
  const {control, handleSubmit} = useForm({
    defaultValues: {dayNumber: String(suggestDayNumber(days, today))},
    resolver: zodResolver(createMarkEarlierSchema(limits)),
  });
  const dayNumber = Number(useWatch({control, name: 'dayNumber'}));
  const lastDay = days[dayNumber - 1];
  const readDates = lastDay
    ? buildEarlierReadDates({days, dayNumber, today})
    : {};
  const count = Object.keys(readDates).length;

  function markDays() {
    const clearedDates = Object.fromEntries(
      Object.keys(readDates).map((dayId) => [dayId, null]),
    );
    onClose();
    onSave({readDates}, translate('readingPlans.markEarlier.done', {count}), {
      readDates: clearedDates,
    });
  }

  return (
    <Sheet
      title={translate('readingPlans.markEarlier.action')}
      onClose={onClose}
      footer={
        <Button
          label={translate('readingPlans.markEarlier.confirm', {count})}
          onPress={handleSubmit(markDays)}
        />
      }
      testID="planDetail.markEarlierSheet">
      <FormTextField
        control={control}
        name="dayNumber"
        label={translate('readingPlans.markEarlier.through')}
        helper={
          lastDay &&
          translate('readingPlans.markEarlier.lastReading', {
            reading: formatReading(lastDay.reading, translation),
          })
        }
        errorValues={limits}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        testID="planDetail.markEarlierSheet.dayNumber"
      />
    </Sheet>
  );
}
