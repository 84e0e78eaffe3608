import {StyleSheet, View} from 'react-native';

import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {AppText} from '../../../components/text/AppText';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {AnniversaryCard} from './AnniversaryCard';
import {DailyPromptCard} from './DailyPromptCard';

export function TimelineHeader({timeline}) {
  const {entries, isFiltered, showsBookmarks, matchCount} = timeline;
  const today = useToday();

  if (isFiltered) {
    return (
      matchCount > 0 && (
        <AppText
          variant="note"
          color="onSurfaceVariant"
          aria-live="polite"
          style={styles.count}
          testID="journal.matchCount">
          {translate(
            showsBookmarks
              ? 'journal.timeline.bookmarkCount'
              : 'journal.timeline.resultCount',
            {count: matchCount},
          )}
        </AppText>
      )
    );
  }
  return (
    <View style={styles.cards}>
      <OfflineBanner />
      <DailyPromptCard entries={entries} today={today} />
      <AnniversaryCard entries={entries} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACING.md, marginBottom: SPACING.md},
  count: {marginHorizontal: SPACING.xs, marginBottom: SPACING.sm},
});
