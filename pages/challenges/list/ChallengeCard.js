import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {ContentCard} from '../../../components/lists/ContentCard';
import {SPACING} from '../../../styles/metrics';
import {ChallengeProgressBar} from '../ChallengeProgressBar';
import {formatOverline, formatProgress} from '../challengeText';

export function ChallengeCard({challenge}) {
  const navigation = useNavigation();
  const {id, title, discipline, summary, progress} = challenge;

  return (
    <ContentCard
      seed={id}
      overline={formatOverline(challenge)}
      overlineColor={discipline}
      title={title}
      caption={progress ? formatProgress(progress) : summary}
      onPress={() => navigation.navigate('Challenge', {challengeId: id})}
      testID={`challenges.item.${id}`}>
      {progress && (
        <ChallengeProgressBar progress={progress} style={styles.progressBar} />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  progressBar: {marginTop: SPACING.xs},
});
