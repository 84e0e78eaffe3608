import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/states/Notice';
import {getAuthErrorReason} from '../../logic/account/authErrors';
import {translate} from '../../logic/localization/translate';

/** Renders the submit button of an Auth `mutation`, below its error. */
export function AuthFooter({
  mutation,
  getErrorReason = getAuthErrorReason,
  ...buttonProps
}) {
  return (
    <>
      {mutation.error && (
        <Notice
          tone="error"
          message={translate(
            `account.errors.${getErrorReason(mutation.error)}`,
          )}
        />
      )}
      <Button isLoading={mutation.isPending} {...buttonProps} />
    </>
  );
}
