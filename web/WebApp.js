import {App} from '../App';

const EDITOR_PATH_PATTERN = /^\/editor(\/|$)/;

/** The root of every browser entry. The editor's modules are evaluated only at its address. */
export function WebApp({services}) {
  if (EDITOR_PATH_PATTERN.test(window.location.pathname)) {
    const {EditorApp} = require('./editor/EditorApp');
    return <EditorApp services={services} />;
  }
  return <App services={services} />;
}
