import {useRoute} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {BlockSheet} from '../../friends/BlockSheet';
import {createBlockAction} from '../../friends/createBlockAction';
import {PersonConfirmationSheet} from '../../friends/PersonConfirmationSheet';
import {createReportAction} from '../../reports/createReportAction';
import {ReportSheet} from '../../reports/ReportSheet';

export function ProfileActions({userId, isFriend, isBlocked}) {
  const {groupId} = useRoute().params;
  const removal = usePopup();
  const report = usePopup();
  const block = usePopup();
  const actions = [
    isFriend && {
      icon: 'account-minus-outline',
      label: translate('friends.removeFriendship.action'),
      onPress: () => removal.open(),
    },
    createReportAction(() =>
      report.open({kind: 'person', memberId: userId, groupId}),
    ),
    !isBlocked && createBlockAction(() => block.open()),
  ].filter(Boolean);

  return (
    <>
      {actions.length > 0 && (
        <ListCard>
          {actions.map(({label, ...rowProps}) => (
            <ListRow
              key={label}
              title={label}
              hasChevron={false}
              {...rowProps}
            />
          ))}
        </ListCard>
      )}
      {removal.isOpen && (
        <PersonConfirmationSheet
          functionName="removeFriendship"
          userId={userId}
          isDestructive
          onClose={removal.close}
        />
      )}
      {report.isOpen && (
        <ReportSheet target={report.value} onClose={report.close} />
      )}
      {block.isOpen && <BlockSheet userId={userId} onClose={block.close} />}
    </>
  );
}
