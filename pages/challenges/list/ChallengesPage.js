import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {StyleSheet} from 'react-native';

import {DisciplineFilter} from '../../../components/inputs/DisciplineFilter';
import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/states/EmptyState';
import {useChallenges} from '../../../data/challenges';
import {ALL, filterItems, parseFilter} from '../../../logic/content/filters';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {ChallengesGate} from '../ChallengesGate';
import {ChallengeCard} from './ChallengeCard';

export function ChallengesPage({navigation, route}) {
  const challenges = useChallenges();
  const discipline = parseFilter(route.params?.discipline, DISCIPLINES);

  function setDiscipline(value) {
    navigation.setParams({discipline: value});
  }

  return (
    <Page
      title={translate('challenges.title')}
      isScrollable={false}
      testID="challenges.page">
      {challenges && (
        <VirtualList
          data={filterItems(challenges, {discipline})}
          keyExtractor={({id}) => id}
          renderItem={({item}) => <ChallengeCard challenge={item} />}
          ListHeaderComponent={
            <DisciplineFilter
              value={discipline}
              onChange={setDiscipline}
              style={styles.filter}
              testID="challenges.disciplineFilter"
            />
          }
          ListEmptyComponent={
            <ChallengesGate>
              <EmptyState
                icon="flag-outline"
                title={translate('challenges.empty.title')}
                message={translate('challenges.empty.message')}
                actionLabel={translate('challenges.empty.action')}
                onAction={
                  discipline === ALL ? undefined : () => setDiscipline(ALL)
                }
              />
            </ChallengesGate>
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  filter: {marginBottom: SPACING.md},
});
