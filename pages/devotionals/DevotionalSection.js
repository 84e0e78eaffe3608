import {useNavigation} from '@react-navigation/native';

import {CoverCard} from '../../components/media/CoverCard';
import {useDevotional} from '../../data/devotionals';
import {useToday} from '../../data/localTime';
import {useFirstPullStatus} from '../../data/sync/syncHooks';
import {translate} from '../../logic/localization/translate';
import {DevotionalCover} from './DevotionalCover';

/**
 * Renders Today's cover. Before the first pull, a cover of the same height
 * keeps the check boxes below it from moving when the devotional arrives.
 */
export function DevotionalSection() {
  const navigation = useNavigation();
  const today = useToday();
  const devotional = useDevotional(today);
  const pullStatus = useFirstPullStatus('devotionals');

  function openDevotional() {
    navigation.navigate('Devotional', {date: today});
  }

  if (devotional) {
    return (
      <DevotionalCover
        devotional={devotional}
        date={today}
        onPress={openDevotional}
        testID="today.devotional"
      />
    );
  }
  if (devotional === null && pullStatus !== 'complete') {
    return (
      <CoverCard
        seed={today}
        overline={translate('devotionals.title')}
        title={translate('devotionals.pending.title')}
        caption={translate('devotionals.pending.caption')}
        onPress={openDevotional}
        testID="today.pendingDevotional"
      />
    );
  }
  return null;
}
