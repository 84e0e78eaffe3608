import {StyleSheet} from 'react-native';
import {translate} from '../../logic/localization/translate';
import {RADIUS, SPACING} from '../../styles/metrics';
import {IconButton} from '../buttons/IconButton';
import {extendTestID} from '../extendTestID';
import {AppIcon} from '../media/AppIcon';
import {BoxedTextInput} from './BoxedTextInput';

/** Renders a search input with a button that clears it. */
export function SearchField({
  label = translate('common.search'),
  value,
  onChangeText,
  style,
  testID,
  ...inputProps
}) {
  return (
    <BoxedTextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<AppIcon name="magnify" size={22} color="onSurfaceVariant" />}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            label={translate('common.clearSearch')}
            color="onSurfaceVariant"
            size={20}
            onPress={() => onChangeText('')}
            testID={extendTestID(testID, 'clearButton')}
          />
        )
      }
      boxStyle={[styles.box, style]}
      testID={testID}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 48, paddingLeft: SPACING.lg, borderRadius: RADIUS.pill},
});
