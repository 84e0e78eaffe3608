import {useEffect, useRef, useState} from 'react';

import {exportJournal} from '../../data/journalExport';
import {usePhotoReader} from '../../data/media/mediaHooks';
import {useSession} from '../../data/session/SessionContext';
import {useUserField} from '../../data/users';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';
import {LIGHT_COLORS} from '../../styles/colors';

/** Returns an export whose `status` is `idle`, `running` (with `progress`), `ready` (with `result`) or `failed`. */
export function useJournalExport(entries, format) {
  const services = useServices();
  const {store} = useSession();
  const {formatDate} = useFormatters();
  const author = useUserField('displayName');
  const readPhoto = usePhotoReader();
  const [state, setState] = useState({status: 'idle'});
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    try {
      const result = await exportJournal({
        store,
        services,
        entryIds: entries.map(({id}) => id),
        format,
        author,
        colors: LIGHT_COLORS,
        formatDate,
        readPhoto,
        signal,
        onProgress: (progress) => setState({status: 'running', progress}),
      });
      setState({status: 'ready', result});
    } catch (error) {
      if (!signal.aborted) {
        services.crashReporter.recordError(error);
        setState({status: 'failed'});
      }
    }
  }

  /** Cancels a running export, or removes the file of a finished one. */
  function closeExport() {
    controllerRef.current.abort();
    setState({status: 'idle'});
  }

  return {...state, startExport, closeExport};
}
