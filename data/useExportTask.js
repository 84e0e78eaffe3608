import {useEffect, useRef, useState} from 'react';

import {useServices} from '../services/ServicesContext';

/**
 * Returns the state of `runExport({signal, onProgress})`, whose `status` is `idle`,
 * `running` (with `progress`), `ready` (with `result`) or `failed`.
 */
export function useExportTask(runExport) {
  const {crashReporter} = useServices();
  const [state, setState] = useState({status: 'idle'});
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    try {
      const result = await runExport({
        signal,
        onProgress: (progress) => setState({status: 'running', progress}),
      });
      setState({status: 'ready', result});
    } catch (error) {
      if (!signal.aborted) {
        crashReporter.recordError(error);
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
