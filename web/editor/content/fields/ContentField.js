import {MAX_LENGTHS} from '@streamside/functions/domain/content';
import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

import {createDisciplineOption} from '../../../../components/inputs/createDisciplineOption';
import {FormTextField} from '../../../../components/inputs/FormTextField';
import {ITEM_TYPES} from '../../../../logic/library/items';
import {translate} from '../../../../logic/localization/translate';
import {ChoiceField} from './ChoiceField';
import {DevotionalDateField} from './DevotionalDateField';
import {ReferenceField} from './ReferenceField';
import {RichTextField} from './RichTextField';
import {TasksField} from './TasksField';

const ROW_COUNTS = {
  body: 14,
  summary: 3,
  reflection: 3,
  caution: 3,
  verseText: 3,
};

/** Renders the input of the field `name`. */
export function ContentField({collection, control, name}) {
  const fieldProps = {
    control,
    name,
    label: translate(`editor.fields.${name}.label`),
    testID: `contentForm.${name}`,
  };
  const textProps = {
    ...fieldProps,
    helper: translate(`editor.fields.${name}.helper`, {defaultValue: ''}),
    errorValues: {maxLength: MAX_LENGTHS[name]},
    autoComplete: 'off',
  };

  if (collection === 'libraryItems' && name === 'body') {
    return <RichTextField {...fieldProps} />;
  }
  if (name in ROW_COUNTS) {
    return (
      <FormTextField
        {...textProps}
        variant="writing"
        multiline
        rows={ROW_COUNTS[name]}
      />
    );
  }
  switch (name) {
    case 'discipline':
      return (
        <ChoiceField
          {...fieldProps}
          options={DISCIPLINES.map(createDisciplineOption)}
        />
      );
    case 'type':
      return (
        <ChoiceField
          {...fieldProps}
          options={ITEM_TYPES.map((value) => ({
            value,
            label: translate(`library.item.${value}`),
          }))}
        />
      );
    case 'date':
      return <DevotionalDateField {...fieldProps} />;
    case 'tasks':
      return <TasksField {...fieldProps} />;
    case 'passageRef':
    case 'verseRef':
      return <ReferenceField {...textProps} />;
    default:
      return (
        <FormTextField
          {...textProps}
          inputMode={name === 'url' ? 'url' : 'text'}
        />
      );
  }
}
