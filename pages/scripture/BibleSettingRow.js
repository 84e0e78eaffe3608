import {ListRow} from '../../components/lists/ListRow';
import {usePopup} from '../../components/popups/usePopup';
import {useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {BibleSettingSheet} from './BibleSettingSheet';

export function BibleSettingRow({field, icon}) {
  const value = useUserField(field);
  const {isOpen, open, close} = usePopup();

  return (
    <>
      <ListRow
        icon={icon}
        title={translate(`scripture.${field}.title`)}
        subtitle={translate(`scripture.${field}.${value}.name`)}
        onPress={() => open()}
        testID={`settings.${field}`}
      />
      <BibleSettingSheet field={field} isOpen={isOpen} onClose={close} />
    </>
  );
}
