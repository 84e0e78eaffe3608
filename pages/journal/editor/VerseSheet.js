import {useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Card} from '../../../components/layout/Card';
import {Sheet} from '../../../components/popups/Sheet';
import {AppText} from '../../../components/text/AppText';
import {usePassage} from '../../../data/bible';
import {translate} from '../../../logic/localization/translate';
import {parseUnvalidatedReferences} from '../../../logic/scripture/references';
import {PassageText} from '../../scripture/PassageText';

/** Previews the typed reference, and passes its passage to `onInsert`. */
export function VerseSheet({onInsert, onClose}) {
  const {control, setError, handleSubmit} = useForm({
    defaultValues: {reference: ''},
  });
  const reference = useWatch({control, name: 'reference'});
  const osis = useMemo(
    () => (reference ? parseUnvalidatedReferences(reference).join(',') : ''),
    [reference],
  );
  const passage = usePassage(osis);

  const submitReference = handleSubmit(() => {
    if (passage.status === 'ready') {
      onInsert(passage);
    } else if (!osis) {
      setError('reference', {message: 'journal.verse.notFound'});
    }
  });

  return (
    <Sheet
      title={translate('journal.verse.title')}
      onClose={onClose}
      footer={
        <Button
          label={translate('journal.verse.insert')}
          isDisabled={Boolean(osis) && passage.status !== 'ready'}
          onPress={submitReference}
        />
      }
      testID="journalEditor.verseSheet">
      <FormTextField
        control={control}
        name="reference"
        label={translate('journal.verse.reference')}
        helper={translate('journal.verse.helper')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitReference}
      />
      {Boolean(osis) && (
        <Card>
          <AppText variant="overline" color="primary">
            {passage.label}
          </AppText>
          <PassageText passage={passage} />
        </Card>
      )}
    </Sheet>
  );
}
