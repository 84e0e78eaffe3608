import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {Row} from '../../components/layout/Row';
import {IconTile} from '../../components/media/IconTile';
import {Landscape} from '../../components/media/Landscape';
import {AppText} from '../../components/text/AppText';
import {useChallenge} from '../../data/challenges';
import {translate} from '../../logic/localization/translate';
import {RADIUS, SPACING} from '../../styles/metrics';
import {formatOverline} from './challengeText';
import {MissingChallengePage} from './MissingChallengePage';

export function ChallengeFinishPage({navigation, route}) {
  const challenge = useChallenge(route.params.challengeId);

  if (challenge === undefined) {
    return <Page />;
  }
  if (challenge?.progress?.status !== 'completed') {
    return <MissingChallengePage />;
  }

  const {id, title, discipline, tasks} = challenge;
  return (
    <Page
      leading="close"
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={translate('challenges.finish.addHabit')}
            onPress={() => navigation.replace('HabitEditor', {discipline})}
            testID="challengeFinish.addHabitButton"
          />
          <Button
            label={translate('challenges.finish.findAnother')}
            variant="tonal"
            onPress={() => navigation.popTo('Challenges')}
            testID="challengeFinish.challengesButton"
          />
        </>
      }
      testID="challengeFinish.page">
      <View style={styles.illustration}>
        <Landscape seed={id} isTile style={styles.landscape} />
      </View>
      <AppText variant="overline" color={discipline} align="center">
        {formatOverline(challenge)}
      </AppText>
      <AppText variant="display" align="center" role="heading">
        {translate('challenges.finish.title')}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {translate('challenges.finish.message', {title})}
      </AppText>
      <Row
        aria-hidden
        isWrapping
        gap={SPACING.sm}
        justify="center"
        style={styles.days}>
        {tasks.map((_, index) => (
          <IconTile
            key={index}
            icon="check-bold"
            color={discipline}
            size={28}
            isRound
          />
        ))}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center'},
  illustration: {width: '50%', aspectRatio: 1, marginBottom: SPACING.md},
  landscape: {borderRadius: RADIUS.pill},
  // Seven tiles to a line.
  days: {maxWidth: 250, marginTop: SPACING.sm},
});
