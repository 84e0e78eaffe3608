import {useController} from 'react-hook-form';

import {ListCard} from '../../components/lists/ListCard';
import {FormHeading} from '../../components/text/FormHeading';
import {translate} from '../../logic/localization/translate';
import {MorningPermissionHint} from '../notifications/MorningPermissionHint';
import {ReminderTimeRow} from '../settings/ReminderTimeRow';
import {TimeZoneRow} from '../settings/TimeZoneRow';
import {StepIllustration} from './StepIllustration';

export function TimeStep({control}) {
  const {field: timeZone} = useController({control, name: 'selectedTimeZone'});
  const {field: reminderTime} = useController({
    control,
    name: 'morningReminderTime',
  });

  return (
    <>
      <StepIllustration />
      <FormHeading
        title={translate('onboarding.time.title')}
        message={translate('onboarding.time.message')}
      />
      <ListCard>
        <TimeZoneRow value={timeZone.value} onChange={timeZone.onChange} />
        <ReminderTimeRow
          value={reminderTime.value}
          onChange={reminderTime.onChange}
        />
      </ListCard>
      <MorningPermissionHint />
    </>
  );
}
