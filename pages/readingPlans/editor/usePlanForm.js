import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';

import {useToday} from '../../../data/localTime';
import {useCreateReadingPlan} from '../../../data/readingPlans';
import {translate} from '../../../logic/localization/translate';
import {
  buildNewPlan,
  createPlanSchema,
  getNewPlanValues,
  suggestDuration,
} from '../../../logic/readingPlans/planForm';
import {getBook} from '../../../logic/scripture/books';

function suggestName(bookIds) {
  const [first = '', second] = bookIds.map((bookId) => getBook(bookId).name);
  return second
    ? translate('readingPlans.editor.bookName', {
        first,
        second,
        count: bookIds.length - 1,
      })
    : first;
}

export function usePlanForm(kind) {
  const navigation = useNavigation();
  const today = useToday();
  const {mutate: createPlan, isPending, isSuccess} = useCreateReadingPlan();
  const guardRef = useRef(null);
  const scrollRef = useRef(null);
  const name =
    kind === 'custom' ? '' : translate(`readingPlans.kinds.${kind}.title`);
  const {control, formState, getValues, handleSubmit, resetField, setValue} =
    useForm({
      defaultValues: getNewPlanValues({kind, name, today}),
      resolver: zodResolver(createPlanSchema(today)),
      mode: 'onTouched',
    });
  const {dirtyFields, isDirty, isSubmitting} = formState;

  /** The name and the duration follow `bookIds` until the member edits them. */
  function applySuggestions(bookIds) {
    if (getValues('name') === suggestName(getValues('bookIds'))) {
      setValue('name', suggestName(bookIds), {
        shouldValidate: bookIds.length > 0,
      });
    }
    if (!dirtyFields.durationDays && bookIds.length > 0) {
      resetField('durationDays', {
        defaultValue: String(suggestDuration(bookIds)),
      });
    }
  }

  function openPlan({id: planId}) {
    guardRef.current.allowExit();
    navigation.replace('ReadingPlanDetail', {planId});
  }

  // An invalid text field scrolls into view by taking the focus; the others cannot.
  function revealError(errors) {
    if (errors.bookIds) {
      scrollRef.current.scrollTo({y: 0});
    } else if (!errors.name && !errors.durationDays) {
      scrollRef.current.scrollToEnd();
    }
  }

  return {
    control,
    guardRef,
    scrollRef,
    isDirty,
    isSaving: isSubmitting || isPending || isSuccess,
    applySuggestions,
    submitForm: handleSubmit(
      (values) => createPlan(buildNewPlan(values), {onSuccess: openPlan}),
      revealError,
    ),
  };
}
