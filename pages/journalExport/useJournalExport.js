import {exportJournal} from '../../data/journalExport';
import {usePhotoReader} from '../../data/media/mediaHooks';
import {useSession} from '../../data/session/SessionContext';
import {useExportTask} from '../../data/useExportTask';
import {useUserField} from '../../data/users';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';
import {LIGHT_COLORS} from '../../styles/colors';

export function useJournalExport(entries, format) {
  const services = useServices();
  const {store} = useSession();
  const {formatDate} = useFormatters();
  const author = useUserField('displayName');
  const readPhoto = usePhotoReader();

  return useExportTask((options) =>
    exportJournal({
      ...options,
      store,
      services,
      entries,
      format,
      author,
      colors: LIGHT_COLORS,
      formatDate,
      readPhoto,
    }),
  );
}
