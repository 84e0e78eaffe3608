import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../../components/lists/ListRow';
import {ListSection} from '../../../components/lists/ListSection';
import {IconTile} from '../../../components/media/IconTile';
import {translate} from '../../../logic/localization/translate';
import {PLAN_KINDS} from '../../../logic/readingPlans/planKinds';

const KIND_TILES = {
  wholeBible: {icon: 'book-open-page-variant-outline', color: 'bible'},
  newTestament: {icon: 'fish', color: 'prayer'},
  gospels: {icon: 'cross-outline', color: 'serving'},
  psalmsAndProverbs: {icon: 'music-note-outline', color: 'worship'},
  oldAndNew: {icon: 'book-multiple-outline', color: 'journaling'},
  custom: {icon: 'bookshelf', color: 'fasting'},
};

export function PlanKindSection() {
  const navigation = useNavigation();

  return (
    <ListSection title={translate('readingPlans.list.start')}>
      {Object.keys(PLAN_KINDS).map((kind) => (
        <ListRow
          key={kind}
          leading={<IconTile {...KIND_TILES[kind]} />}
          title={translate(`readingPlans.kinds.${kind}.title`)}
          subtitle={translate(`readingPlans.kinds.${kind}.description`)}
          onPress={() => navigation.navigate('ReadingPlanEditor', {kind})}
          testID={`readingPlans.kind.${kind}`}
        />
      ))}
    </ListSection>
  );
}
