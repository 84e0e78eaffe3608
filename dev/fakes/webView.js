import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../services/ServicesContext';
import {SAMPLE_VIDEO} from '../seed/sampleVideo.mjs';

/** Wraps `WebView` so that the sample video's URL plays a bundled clip. */
export function createFakeWebView(WebView) {
  return function FakeWebView({source, ...webViewProps}) {
    const {readAssetBase64} = useServices();
    const isSample = Boolean(source.html?.includes(SAMPLE_VIDEO.url));
    const {data: clip} = useQuery({
      queryKey: ['sampleClip'],
      queryFn: () => readAssetBase64(require('../assets/sample-clip.mp4')),
      enabled: isSample,
    });

    if (!isSample) {
      return <WebView source={source} {...webViewProps} />;
    }
    if (!clip) {
      return null;
    }
    const html = source.html
      .replace(SAMPLE_VIDEO.url, `data:video/mp4;base64,${clip}`)
      .replace('media-src https:', 'media-src data:');
    return <WebView source={{html}} {...webViewProps} />;
  };
}
