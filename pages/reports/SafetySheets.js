import {BlockSheet} from '../friends/BlockSheet';
import {ReportSheet} from './ReportSheet';

/** Renders the sheets that `safety`, a result of `useSafetyActions`, opens. */
export function SafetySheets({safety: {report, block}}) {
  return (
    <>
      {report.isOpen && (
        <ReportSheet target={report.value} onClose={report.close} />
      )}
      {block.isOpen && (
        <BlockSheet userId={block.value} onClose={block.close} />
      )}
    </>
  );
}
