import {useNavigation} from '@react-navigation/native';

import {Chip} from '../../components/buttons/Chip';
import {Row} from '../../components/layout/Row';
import {EmptyState} from '../../components/states/EmptyState';
import {translate} from '../../logic/localization/translate';
import {DISCIPLINE_ICONS} from '../../styles/disciplineIcons';
import {SPACING} from '../../styles/metrics';
import {FirstPullGate} from '../sync/FirstPullGate';

const STARTER_DISCIPLINES = ['prayer', 'bible', 'serving'];

/** Invites a first habit, once the account is known to have none. */
export function NoHabitsState({testID}) {
  const navigation = useNavigation();

  function openSuggestion(discipline) {
    const name = translate(`habits.suggestions.${discipline}`);
    navigation.navigate('HabitEditor', {name, discipline});
  }

  return (
    <FirstPullGate
      collection="habits"
      offlineMessage={translate('habits.empty.offline')}
      errorMessage={translate('habits.empty.failed')}>
      <EmptyState
        title={translate('habits.empty.title')}
        message={translate('habits.empty.message')}
        actionLabel={translate('habits.empty.action')}
        actionIcon="plus"
        onAction={() => navigation.navigate('HabitEditor')}
        testID={testID}>
        <Row gap={SPACING.xs} justify="center" isWrapping>
          {STARTER_DISCIPLINES.map((discipline) => (
            <Chip
              key={discipline}
              label={translate(`habits.empty.starters.${discipline}`)}
              icon={DISCIPLINE_ICONS[discipline]}
              color={discipline}
              tone="inset"
              onPress={() => openSuggestion(discipline)}
            />
          ))}
        </Row>
      </EmptyState>
    </FirstPullGate>
  );
}
