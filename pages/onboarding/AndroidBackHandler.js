import {useAndroidBack} from '../../components/popups/useAndroidBack';

/** Handles Android Back with `onBack` while mounted. */
export function AndroidBackHandler({onBack}) {
  useAndroidBack(onBack);
  return null;
}
