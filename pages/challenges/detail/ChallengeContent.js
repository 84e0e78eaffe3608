import {StyleSheet} from 'react-native';

import {ListSection} from '../../../components/lists/ListSection';
import {CoverCard} from '../../../components/media/CoverCard';
import {Notice} from '../../../components/states/Notice';
import {LinkedText} from '../../../components/text/LinkedText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {formatOverline} from '../challengeText';
import {ProgressCard} from './ProgressCard';
import {TaskRow} from './TaskRow';

/** Renders a challenge, with the member's progress if it has an `enrollment`. */
export function ChallengeContent({challenge}) {
  const {id, title, summary, caution, tasks, enrollment, progress} = challenge;

  return (
    <>
      <CoverCard seed={id} overline={formatOverline(challenge)} title={title} />
      {enrollment && (
        <ProgressCard enrollment={enrollment} progress={progress} />
      )}
      {Boolean(caution) && (
        <Notice icon="heart-pulse" testID="challenge.caution">
          <LinkedText variant="note" color="accent" linkColor="accent">
            {caution}
          </LinkedText>
        </Notice>
      )}
      {Boolean(summary) && (
        <LinkedText variant="writing" style={styles.summary}>
          {summary}
        </LinkedText>
      )}
      <ListSection title={translate('challenges.detail.days')}>
        {tasks.map((task, index) => (
          <TaskRow
            key={index}
            number={index + 1}
            task={task}
            completionDate={progress?.dates[index]}
            isCurrent={progress?.hasTaskToday && progress.dayIndex === index}
          />
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {padding: SPACING.xs},
});
