import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useResumePosition} from '../../../data/snapshotDraft';
import {useSnapshotResults} from '../../../data/snapshotResults';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {MissingResultsState} from '../MissingResultsState';
import {ResultRow} from './ResultRow';
import {TrendSection} from './TrendSection';

function renderResult({item}) {
  return <ResultRow result={item} />;
}

export function SnapshotHistoryPage({navigation}) {
  const {data: results} = useSnapshotResults();
  const resumePosition = useResumePosition();
  const pageProps = {
    title: translate('snapshot.history.title'),
    testID: 'snapshotHistory.page',
  };
  if (!results) {
    return <Page {...pageProps} />;
  }

  const hasResults = results.length > 0;
  const startLabel = translate(
    hasResults ? 'snapshot.history.retake' : 'snapshot.history.take',
  );

  return (
    <Page
      {...pageProps}
      isScrollable={!hasResults}
      footer={
        <Button
          label={
            resumePosition
              ? translate('snapshot.resume', resumePosition)
              : startLabel
          }
          onPress={() => navigation.navigate('Snapshot')}
          testID="snapshotHistory.startButton"
        />
      }>
      {hasResults ? (
        <VirtualList
          data={results}
          keyExtractor={({id}) => id}
          renderItem={renderResult}
          ListHeaderComponent={
            <View style={styles.header}>
              <OfflineBanner />
              <TrendSection results={results} />
              <SectionHeader
                title={translate('snapshot.history.count', {
                  count: results.length,
                })}
              />
            </View>
          }
        />
      ) : (
        <MissingResultsState>
          <EmptyState
            icon="diamond-stone"
            title={translate('snapshot.history.emptyTitle')}
            message={translate('snapshot.history.emptyMessage')}
          />
        </MissingResultsState>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
});
