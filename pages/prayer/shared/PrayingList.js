import {Card} from '../../../components/layout/Card';
import {PagedListCard} from '../../../components/lists/PagedListCard';
import {AppText} from '../../../components/text/AppText';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {getPrayingLabel} from './getPrayingLabel';

const INITIAL_NAME_COUNT = 5;

/** Renders the praying count and names. */
export function PrayingList({request, prayingIds}) {
  const {userId: ownId} = useSession();

  if (prayingIds.length === 0) {
    return (
      request.status === 'open' && (
        <>
          <SectionHeader title={translate('sharedPrayer.praying.title')} />
          <Card>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {translate('sharedPrayer.praying.empty')}
            </AppText>
          </Card>
        </>
      )
    );
  }
  return (
    <>
      <SectionHeader title={getPrayingLabel({request, prayingIds})} />
      <PagedListCard
        items={prayingIds}
        initialCount={INITIAL_NAME_COUNT}
        renderItem={(userId) => (
          <MemberRow
            key={userId}
            userId={userId}
            leading={<ProfileAvatar userId={userId} size={36} />}
            titleVariant="bodyMedium"
            value={
              userId === ownId
                ? translate('sharedPrayer.praying.you')
                : undefined
            }
          />
        )}
        testID="prayer.prayingList"
      />
    </>
  );
}
