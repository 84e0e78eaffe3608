import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';

/** Renders whom `request` is for, or nothing when it names nobody. */
export function ForNameOverline({request, ...textProps}) {
  if (!request.requestedForName) {
    return null;
  }
  return (
    <AppText variant="overline" {...textProps}>
      {translate('prayer.forName', {name: request.requestedForName})}
    </AppText>
  );
}
