import {StyleSheet, View} from 'react-native';

import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {ListRow} from '../../components/lists/ListRow';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceRow() {
  const {mutate: updateUser} = useUpdateUser();
  const appearance = useUserField('appearance');
  const title = translate('settings.appearance.title');

  return (
    <View>
      <ListRow icon="theme-light-dark" title={title} />
      <SegmentedControl
        aria-label={title}
        options={APPEARANCES.map((value) => ({
          value,
          label: translate(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={(value) => updateUser({appearance: value})}
        style={styles.control}
        testID="settings.appearance"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
});
