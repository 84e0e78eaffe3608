import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {Chip} from '../buttons/Chip';
import {extendTestID} from '../extendTestID';
import {FieldShell} from './FieldShell';

/** Renders a single choice as chips that wrap or scroll horizontally. */
export function ChipGroup({
  options,
  value,
  onChange,
  tone,
  isScrollable = false,
  'aria-label': ariaLabel,
  ...shellProps
}) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={ariaLabel ?? shellProps.label}
      style={[styles.chips, isScrollable ? styles.scrolling : styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          icon={option.icon}
          color={option.color}
          tone={tone}
          onPress={() => onChange(option.value)}
          testID={extendTestID(shellProps.testID, option.value)}
        />
      ))}
    </View>
  );

  return (
    <FieldShell {...shellProps}>
      {isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.fullBleed}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', columnGap: SPACING.sm},
  wrapping: {flexWrap: 'wrap'},
  scrolling: {paddingHorizontal: SPACING.lg},
  fullBleed: {flexGrow: 0, marginHorizontal: -SPACING.lg},
});
