import {ListCard} from '../../components/lists/ListCard';
import {RadioRow} from '../../components/lists/RadioRow';
import {Sheet} from '../../components/popups/Sheet';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {BIBLE_APPS} from '../../logic/scripture/bibleApps';
import {TRANSLATIONS} from '../../logic/scripture/books';

const OPTIONS = {bibleTranslation: TRANSLATIONS, bibleApp: BIBLE_APPS};

/** Edits the user `field` `bibleTranslation` or `bibleApp`. */
export function BibleSettingSheet({field, isOpen, onClose}) {
  const value = useUserField(field);
  const {mutate: updateUser} = useUpdateUser();

  return (
    <Sheet
      isOpen={isOpen}
      title={translate(`scripture.${field}.title`)}
      onClose={onClose}
      testID={`${field}Sheet`}>
      <ListCard>
        {OPTIONS[field].map((option) => (
          <RadioRow
            key={option}
            title={translate(`scripture.${field}.${option}.name`)}
            subtitle={translate(`scripture.${field}.${option}.description`)}
            isSelected={option === value}
            onPress={() => {
              updateUser({[field]: option});
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
