import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Page} from '../../../components/layout/Page';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {useSnapshotResults} from '../../../data/snapshotResults';
import {useSnapshotTheme} from '../../../data/themes';
import {translate} from '../../../logic/localization/translate';
import {MissingResultsState} from '../MissingResultsState';
import {DiamondCard} from './DiamondCard';
import {MissingThemeNotice} from './MissingThemeNotice';
import {ThemeCard} from './ThemeCard';
import {ThemeChoice} from './ThemeChoice';
import {ThemeHabitButton} from './ThemeHabitButton';

export function SnapshotResultPage({navigation, route}) {
  const {data: results = [], isPending} = useSnapshotResults();
  const resultIndex = results.findIndex(({id}) => id === route.params.resultId);
  const result = results[resultIndex];
  const {data: theme, isPending: isThemePending} = useSnapshotTheme(
    result?.themeId,
  );
  const pageProps = {
    title: translate('snapshot.result.title'),
    testID: 'snapshotResult.page',
  };

  if (isPending || isThemePending) {
    return <Page {...pageProps} />;
  }
  if (!result) {
    return (
      <Page {...pageProps}>
        <MissingResultsState>
          <UnavailableState />
        </MissingResultsState>
      </Page>
    );
  }

  const previousResult = results[resultIndex + 1];
  const isLatest = resultIndex === 0;

  return (
    <Page
      {...pageProps}
      actions={
        <IconButton
          icon="history"
          label={translate('snapshot.history.title')}
          onPress={() =>
            navigation.navigate('SnapshotHistory', undefined, {pop: true})
          }
          testID="snapshotResult.historyButton"
        />
      }
      footer={
        <ThemeHabitButton
          discipline={result.themeId}
          habitName={theme?.habitName}
        />
      }>
      <DiamondCard result={result} previousResult={previousResult} />
      {isLatest && <ThemeChoice result={result} />}
      <ThemeCard
        theme={theme}
        result={result}
        previousResult={previousResult}
        isLatest={isLatest}
      />
      {!theme && <MissingThemeNotice />}
      <Button
        label={translate(`challenges.seeDiscipline.${result.themeId}`)}
        variant="tonal"
        onPress={() =>
          navigation.navigate('Challenges', {discipline: result.themeId})
        }
        testID="snapshotResult.challengesButton"
      />
    </Page>
  );
}
