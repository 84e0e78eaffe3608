import {ActionSheet} from '../../../components/popups/ActionSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useDisplayName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';

const PROMOTION = {
  textKey: 'promoteMember',
  icon: 'account-star-outline',
  functionName: 'setMemberRole',
  input: {role: 'cohost'},
};
const DEMOTION = {
  textKey: 'demoteMember',
  icon: 'account-outline',
  functionName: 'setMemberRole',
  input: {role: 'member'},
};
const REMOVALS = [
  {
    textKey: 'removeMember',
    icon: 'account-minus-outline',
    functionName: 'removeMember',
    isDestructive: true,
  },
  {
    textKey: 'banMember',
    icon: 'account-cancel-outline',
    functionName: 'removeMember',
    input: {isBanned: true},
    isDestructive: true,
  },
];

function listActions(ownRole, member) {
  const roleChange = member.role === 'cohost' ? DEMOTION : PROMOTION;
  return ownRole === 'host' ? [roleChange, ...REMOVALS] : REMOVALS;
}

/** Renders a moderator's actions for the membership in `popup.value`, then their confirmation. */
export function MemberMenu({group, popup}) {
  const confirmationPopup = usePopup();
  const {action, member = popup.value} = confirmationPopup.value ?? {};
  const name = useDisplayName(member?.userId);

  if (action) {
    return (
      <FunctionConfirmationSheet
        feature="groups"
        functionName={action.functionName}
        textKey={action.textKey}
        input={{...action.input, groupId: group.id, memberId: member.userId}}
        values={{name, groupName: group.name}}
        isDestructive={action.isDestructive}
        onClose={confirmationPopup.close}
      />
    );
  }
  return (
    popup.isOpen && (
      <ActionSheet
        title={name}
        actions={listActions(group.role, member).map((item) => ({
          label: translate(`groups.${item.textKey}.confirm`),
          icon: item.icon,
          isDestructive: item.isDestructive,
          onPress: () => confirmationPopup.open({action: item, member}),
        }))}
        onClose={popup.close}
        testID="memberMenu"
      />
    )
  );
}
