import {useController} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Button} from '../../../components/buttons/Button';
import {FieldBox} from '../../../components/inputs/FieldBox';
import {FieldShell} from '../../../components/inputs/FieldShell';
import {AppIcon} from '../../../components/media/AppIcon';
import {Sheet} from '../../../components/popups/Sheet';
import {usePopup} from '../../../components/popups/usePopup';
import {AppText} from '../../../components/text/AppText';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {BOOKS, getBook} from '../../../logic/scripture/books';
import {SPACING} from '../../../styles/metrics';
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
        <FieldBox isInvalid={fieldState.invalid} style={styles.box}>
          <AppText
            color={count > 0 ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={2}
            style={styles.value}>
            {count > 0
              ? field.value.map((bookId) => getBook(bookId).name).join(', ')
              : translate('readingPlans.editor.chooseBooks')}
          </AppText>
          <AppIcon name="bookshelf" size={22} color="primary" />
        </FieldBox>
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

const styles = StyleSheet.create({
  box: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  value: {flex: 1},
});
