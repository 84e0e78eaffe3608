import {useController} from 'react-hook-form';

import {Chip} from '../../../components/buttons/Chip';
import {FieldShell} from '../../../components/inputs/FieldShell';
import {Row} from '../../../components/layout/Row';
import {MAX_POST_ATTACHMENT_COUNT} from '../../../logic/feed/postForm';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {AttachmentList} from '../../media/AttachmentList';

export function AttachmentsField({control, composer, onDetach}) {
  const {field, fieldState} = useController({control, name: 'attachments'});
  const isFull = field.value.length >= MAX_POST_ATTACHMENT_COUNT;
  const textValues = {limit: MAX_POST_ATTACHMENT_COUNT};
  const sources = [
    {
      name: 'library',
      icon: 'image-multiple-outline',
      onPress: composer.openLibrary,
    },
    {name: 'camera', icon: 'camera-outline', onPress: composer.openCamera},
    {name: 'voice', icon: 'microphone-outline', onPress: composer.openRecorder},
  ];

  return (
    <>
      <FieldShell
        label={translate('feed.editor.attachments')}
        helper={isFull && translate('feed.editor.attachmentLimit', textValues)}
        error={translateFieldError(fieldState, textValues)}>
        <Row gap={SPACING.sm} isWrapping>
          {sources.map(({name, icon, onPress}) => (
            <Chip
              key={name}
              icon={icon}
              label={translate(`feed.editor.${name}`)}
              isDisabled={isFull}
              onPress={onPress}
            />
          ))}
        </Row>
      </FieldShell>
      <AttachmentList attachments={field.value} onDetach={onDetach} />
    </>
  );
}
