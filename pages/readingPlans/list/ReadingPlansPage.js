import {Page} from '../../../components/layout/Page';
import {CoverCard} from '../../../components/media/CoverCard';
import {useReadingPlans} from '../../../data/readingPlans';
import {translate} from '../../../logic/localization/translate';
import {getProgress} from '../../../logic/readingPlans/progress';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {PlanGroup} from './PlanGroup';
import {PlanKindSection} from './PlanKindSection';

export function ReadingPlansPage() {
  const {data: entries} = useReadingPlans();

  return (
    <Page title={translate('readingPlans.title')} testID="readingPlans.page">
      {entries?.length === 0 && (
        <FirstPullGate
          collection="readingPlans"
          offlineMessage={translate('readingPlans.list.offline')}
          errorMessage={translate('readingPlans.list.failed')}>
          <CoverCard
            title={translate('readingPlans.list.emptyTitle')}
            caption={translate('readingPlans.list.emptyMessage')}
            testID="readingPlans.empty"
          />
        </FirstPullGate>
      )}
      {entries && (
        <>
          <PlanGroup
            title={translate('readingPlans.list.active')}
            entries={entries.filter(({days}) => getProgress(days).nextDay)}
          />
          <PlanKindSection />
          <PlanGroup
            title={translate('readingPlans.list.finished')}
            entries={entries.filter(({days}) => !getProgress(days).nextDay)}
          />
        </>
      )}
    </Page>
  );
}
