import {useRef} from 'react';

import {FormTextField} from '../../../components/inputs/FormTextField';
import {
  MAX_PASSAGE_LENGTH,
  MAX_RESOURCE_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from '../../../logic/feed/postForm';
import {translate} from '../../../logic/localization/translate';

export function ResourceFields({control}) {
  const urlRef = useRef(null);
  const passageRef = useRef(null);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={translate('feed.editor.title')}
        placeholder={translate('feed.editor.titlePlaceholder')}
        errorValues={{maxLength: MAX_RESOURCE_TITLE_LENGTH}}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => urlRef.current.focus()}
      />
      <FormTextField
        ref={urlRef}
        control={control}
        name="url"
        label={translate('feed.editor.url')}
        placeholder={translate('feed.editor.urlPlaceholder')}
        errorValues={{maxLength: MAX_URL_LENGTH}}
        keyboardType="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passageRef.current.focus()}
      />
      <FormTextField
        ref={passageRef}
        control={control}
        name="passage"
        label={translate('feed.editor.passage')}
        placeholder={translate('feed.editor.passagePlaceholder')}
        errorValues={{maxLength: MAX_PASSAGE_LENGTH}}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
