import {translate} from '../../logic/localization/translate';

/** Returns the `ActionSheet` action whose `onPress` opens a `ReportSheet`. */
export function createReportAction(onPress) {
  return {
    icon: 'flag-outline',
    label: translate('reports.action'),
    isDestructive: true,
    onPress,
    testID: 'reportAction',
  };
}
