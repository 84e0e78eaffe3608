import {useState} from 'react';
import {translate} from '../../logic/localization/translate';
import {IconButton} from '../buttons/IconButton';
import {extendTestID} from '../extendTestID';
import {BoxedTextInput} from './BoxedTextInput';
import {FieldShell} from './FieldShell';

/** Renders a labeled text input; `ref` and unlisted props go to the `TextInput`. */
export function TextField({
  label,
  helper,
  error,
  isPassword = false,
  style,
  testID,
  ...inputProps
}) {
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = isPassword && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={
          isRevealed
            ? translate('common.hidePassword')
            : translate('common.showPassword')
        }
        color="onSurfaceVariant"
        size={22}
        onPress={() => setIsRevealed(!isRevealed)}
        testID={extendTestID(testID, 'revealButton')}
      />
    ),
  };

  return (
    <FieldShell
      label={label}
      helper={helper}
      error={error}
      style={style}
      testID={testID}>
      <BoxedTextInput
        aria-label={label}
        accessibilityHint={error || helper}
        isInvalid={Boolean(error)}
        testID={testID}
        {...passwordProps}
        {...inputProps}
      />
    </FieldShell>
  );
}
