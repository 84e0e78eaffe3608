import {App} from '../App';

/** The root of every browser entry. */
export function WebApp({services}) {
  return <App services={services} />;
}
