import {StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {SPACING} from '../../styles/metrics';
import {ListRow} from './ListRow';

/** Renders a switch whose touch target is the whole row. */
export function SwitchRow({
  title,
  value,
  onChange,
  isDisabled = false,
  testID,
  ...rowProps
}) {
  return (
    <ListRow
      title={title}
      role="none"
      accessible={false}
      tabIndex={-1}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          // Switch does not convert aria-label on a phone.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          style={styles.switch}
          testID={testID}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  switch: {marginRight: SPACING.sm},
});
