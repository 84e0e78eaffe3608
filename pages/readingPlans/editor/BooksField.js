import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Button} from '../../../components/buttons/Button';
import {FieldShell} from '../../../components/inputs/FieldShell';
import {PickerBox} from '../../../components/inputs/PickerBox';
import {Sheet} from '../../../components/popups/Sheet';
import {usePopup} from '../../../components/popups/usePopup';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {BOOKS, getBook} from '../../../logic/scripture/books';
import {TestamentBooks} from './TestamentBooks';

const TESTAMENTS = ['old', 'new'];

export function BooksField({control, onBeforeChange}) {
  const {field, fieldState} = useController({
    control,
    name: 'bookIds',
    rules: {deps: ['durationDays']},
  });
  const picker = usePopup();
  const count = field.value.length;
  const bookNames = field.value
    .map((bookId) => getBook(bookId).name)
    .join(', ');

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function closePicker() {
    picker.close();
    field.onBlur();
  }

  function selectBooks(selectedIds) {
    const bookIds = BOOKS.map(({id}) => id).filter((id) =>
      selectedIds.includes(id),
    );
    onBeforeChange(bookIds);
    field.onChange(bookIds);
  }

  return (
    <FieldShell
      label={translate('readingPlans.editor.books')}
      error={translateFieldError(fieldState)}
      testID="planEditor.books">
      <AppPressable onPress={openPicker} testID="planEditor.books">
        <PickerBox
          text={
            count > 0 ? bookNames : translate('readingPlans.editor.chooseBooks')
          }
          hasValue={count > 0}
          icon="bookshelf"
          isInvalid={fieldState.invalid}
          numberOfLines={2}
        />
      </AppPressable>
      <Sheet
        isOpen={picker.isOpen}
        title={translate('readingPlans.editor.chooseBooks')}
        onClose={closePicker}
        footer={
          <Button
            label={translate('readingPlans.editor.booksDone', {count})}
            onPress={closePicker}
            testID="planEditor.bookSheet.doneButton"
          />
        }
        testID="planEditor.bookSheet">
        {TESTAMENTS.map((testament) => (
          <TestamentBooks
            key={testament}
            testament={testament}
            selectedIds={field.value}
            onChange={selectBooks}
          />
        ))}
      </Sheet>
    </FieldShell>
  );
}
