import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppText} from '../../../../components/text/AppText';
import {getPlainText} from '../../../../logic/journal/richText';
import {translate} from '../../../../logic/localization/translate';
import {useFormatters} from '../../../../services/useFormatters';
import {RADIUS, SPACING} from '../../../../styles/metrics';
import {areValuesEqual} from './useContentForm';

const BACKGROUNDS = {theirs: 'accentContainer', mine: 'background'};

function formatValue({collection, name, value, formatDate}) {
  if (!value) {
    return translate('common.notSet');
  }
  switch (name) {
    case 'date':
      return formatDate(value);
    case 'discipline':
      return translate(`disciplines.${value}.shortName`);
    case 'type':
      return translate(`library.item.${value}`);
    case 'tasks':
      return value.map((task, index) => `${index + 1}. ${task}`).join('\n');
    case 'body':
      return collection === 'libraryItems' ? getPlainText(value) : value;
    default:
      return value;
  }
}

/** Renders side by side the fields in which `versions.theirs` and `versions.mine` differ. */
export function FieldComparison({collection, versions}) {
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const names = Object.keys(versions.theirs).filter(
    (name) => !areValuesEqual(versions.theirs[name], versions.mine[name]),
  );

  return (
    <ScrollView contentContainerStyle={styles.rows}>
      {names.map((name) => (
        <View key={name} style={styles.row}>
          {Object.entries(versions).map(([side, fields]) => (
            <View
              key={side}
              style={[
                styles.cell,
                {backgroundColor: colors[BACKGROUNDS[side]]},
              ]}>
              <AppText variant="overline">
                {translate(`editor.conflict.${side}`, {
                  field: translate(`editor.fields.${name}.label`),
                })}
              </AppText>
              <AppText selectable>
                {formatValue({
                  collection,
                  name,
                  value: fields[name],
                  formatDate,
                })}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.sm},
  cell: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
