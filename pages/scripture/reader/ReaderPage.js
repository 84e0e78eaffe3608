import {Reader} from './Reader';

export function ReaderPage({route}) {
  return <Reader osis={route.params?.osis} />;
}
