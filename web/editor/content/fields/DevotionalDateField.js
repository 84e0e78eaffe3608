import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Button} from '../../../../components/buttons/Button';
import {DateTimeField} from '../../../../components/inputs/DateTimeField';
import {Row} from '../../../../components/layout/Row';
import {translateFieldError} from '../../../../logic/forms/translateFieldError';
import {translate} from '../../../../logic/localization/translate';
import {SPACING} from '../../../../styles/metrics';

export function DevotionalDateField({control, name, ...fieldProps}) {
  const {field, fieldState} = useController({control, name});

  return (
    <Row gap={SPACING.sm} style={styles.row}>
      <DateTimeField
        value={field.value}
        onChange={field.onChange}
        maximumDate="9999-12-31"
        placeholder={translate('editor.date.placeholder')}
        error={translateFieldError(fieldState)}
        style={styles.field}
        {...fieldProps}
      />
      {field.value && (
        <Button
          label={translate('editor.date.remove')}
          variant="text"
          onPress={() => field.onChange(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end'},
  field: {flex: 1},
});
