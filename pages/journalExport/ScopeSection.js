import {StyleSheet, View} from 'react-native';

import {DateTimeField} from '../../components/inputs/DateTimeField';
import {ListSection} from '../../components/lists/ListSection';
import {RadioRow} from '../../components/lists/RadioRow';
import {usePopup} from '../../components/popups/usePopup';
import {
  isRangeReversed,
  selectEntries,
} from '../../logic/journalExport/selection';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {EntryPicker} from './EntryPicker';

const SCOPE_ICONS = {
  all: 'bookshelf',
  bookmarks: 'bookmark-outline',
  range: 'calendar-range-outline',
  chosen: 'format-list-checks',
};

export function ScopeSection({entries, options, onChange}) {
  const picker = usePopup();

  function selectScope(scope) {
    onChange({scope});
    if (scope === 'chosen') {
      picker.open();
    }
  }

  function describeScope(scope) {
    const needsInput =
      ['range', 'chosen'].includes(scope) && scope !== options.scope;
    return needsInput
      ? translate(`journalExport.scopeHints.${scope}`)
      : translate('journalExport.entryCount', {
          count: selectEntries(entries, {...options, scope}).length,
        });
  }

  return (
    <>
      <ListSection title={translate('journalExport.scopes.title')}>
        {Object.entries(SCOPE_ICONS).map(([scope, icon]) => (
          <View key={scope}>
            <RadioRow
              icon={icon}
              title={translate(`journalExport.scopes.${scope}`)}
              subtitle={describeScope(scope)}
              isSelected={options.scope === scope}
              onPress={() => selectScope(scope)}
              testID={`journalExport.scope.${scope}`}
            />
            {scope === 'range' && options.scope === 'range' && (
              <View style={styles.dates}>
                {['startDate', 'endDate'].map((name) => (
                  <DateTimeField
                    key={name}
                    label={translate(`journalExport.${name}`)}
                    value={options[name]}
                    error={
                      name === 'endDate' &&
                      isRangeReversed(options) &&
                      translate('journalExport.errors.reversedRange')
                    }
                    onChange={(date) => onChange({[name]: date})}
                    testID={`journalExport.${name}`}
                  />
                ))}
              </View>
            )}
          </View>
        ))}
      </ListSection>
      {picker.isOpen && (
        <EntryPicker
          entries={entries}
          chosenIds={selectEntries(entries, options).map(({id}) => id)}
          onChange={(chosenIds) => onChange({chosenIds})}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
