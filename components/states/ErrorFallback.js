import {StyleSheet} from 'react-native';
import {translate} from '../../logic/localization/translate';
import {Page} from '../layout/Page';
import {ErrorState} from './ErrorState';

/** Renders a full-screen error that requires no navigator. */
export function ErrorFallback({
  message = translate('common.crashMessage'),
  onRetry,
}) {
  return (
    <Page leading="none" contentStyle={styles.content}>
      <ErrorState message={message} onRetry={onRetry} testID="errorFallback" />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
