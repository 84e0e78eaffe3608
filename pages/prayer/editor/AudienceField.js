import {VISIBILITIES} from '@streamside/functions/domain/prayerRequests';
import {MAX_AUDIENCE_SIZE} from '@streamside/functions/domain/sharing';
import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {FriendChecklist} from './FriendChecklist';
import {GroupChecklist} from './GroupChecklist';

export function AudienceField({control, onLayout}) {
  const {field: visibility} = useController({control, name: 'visibility'});
  const {field: audienceIds, fieldState} = useController({
    control,
    name: 'audienceIds',
  });
  // Returning to a visibility restores its selection.
  const selectionsRef = useRef({});
  const checklistProps = {
    selectedIds: audienceIds.value,
    onChange: audienceIds.onChange,
  };

  function changeVisibility(value) {
    selectionsRef.current[visibility.value] = audienceIds.value;
    visibility.onChange(value);
    audienceIds.onChange(selectionsRef.current[value] ?? []);
  }

  return (
    <View onLayout={onLayout} style={styles.field}>
      <SegmentedControl
        label={translate('sharedPrayer.editor.label')}
        options={VISIBILITIES.map((value) => ({
          value,
          label: translate(`sharedPrayer.editor.options.${value}`),
        }))}
        value={visibility.value}
        onChange={changeVisibility}
        helper={translate(`sharedPrayer.editor.helpers.${visibility.value}`)}
        error={translateFieldError(fieldState, {max: MAX_AUDIENCE_SIZE})}
        testID="prayerEditor.visibility"
      />
      {visibility.value === 'groups' && <GroupChecklist {...checklistProps} />}
      {visibility.value === 'friends' && (
        <FriendChecklist {...checklistProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.lg}});
