import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Page} from '../../../components/layout/Page';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {FeedList} from './FeedList';

const FILTERS = ['all', 'habits', 'own'];

export function ActivityPage({navigation, route}) {
  const filter = FILTERS.includes(route.params?.filter)
    ? route.params.filter
    : 'all';

  return (
    <Page
      title={translate('activity.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={translate('activity.editor.titles.post')}
          onPress={() => navigation.navigate('ActivityEditor')}
          testID="activity.postButton"
        />
      }
      testID="activity.page">
      <View style={styles.filters}>
        <SegmentedControl
          aria-label={translate('activity.filters.label')}
          options={FILTERS.map((value) => ({
            value,
            label: translate(`activity.filters.${value}`),
          }))}
          value={filter}
          onChange={(value) => navigation.setParams({filter: value})}
          testID="activity.filters"
        />
      </View>
      <FeedList key={filter} filter={filter} />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
