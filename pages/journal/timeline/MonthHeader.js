import {useNavigation} from '@react-navigation/native';

import {SectionHeader} from '../../../components/text/SectionHeader';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';

export function MonthHeader({date, hasDeletedLink}) {
  const navigation = useNavigation();
  const {formatDate} = useFormatters();

  return (
    <SectionHeader
      title={formatDate(date, 'monthYear')}
      actionLabel={translate('journal.deleted.title')}
      onAction={
        hasDeletedLink ? () => navigation.navigate('JournalDeleted') : undefined
      }
    />
  );
}
