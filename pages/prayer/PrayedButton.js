import {Button} from '../../components/buttons/Button';
import {useRecordPrayer} from '../../data/prayerCommits';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';

/** Records a prayer for `request` on every press, also when `hasPrayedToday`. */
export function PrayedButton({
  request,
  hasPrayedToday = false,
  onPrayed,
  ...buttonProps
}) {
  const {haptics} = useServices();
  const {mutate: recordPrayer} = useRecordPrayer();
  const label = translate(
    hasPrayedToday ? 'prayer.prayedToday' : 'prayer.prayed',
  );

  function handlePress() {
    haptics.triggerLightImpact();
    recordPrayer(request, {onSuccess: onPrayed});
  }

  return (
    <Button
      label={label}
      aria-label={translate('common.labelWithValue', {
        label,
        value: request.title,
      })}
      icon={hasPrayedToday ? 'check' : 'hands-pray'}
      variant={hasPrayedToday ? 'tonal' : 'primary'}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
