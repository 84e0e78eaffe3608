import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services/ServicesContext';
import {ARTICLE_FONT_FACES} from '../../../styles/articleCss';
import {FONT_ASSETS} from '../../../styles/fonts';

async function readFontCss(readAssetBase64) {
  const rules = await Promise.all(
    Object.entries(ARTICLE_FONT_FACES).map(async ([family, descriptors]) => {
      const base64 = await readAssetBase64(FONT_ASSETS[family]);
      return `@font-face {${descriptors}; src: url(data:font/ttf;base64,${base64})}`;
    }),
  );
  return rules.join('');
}

/**
 * Returns the `@font-face` rules of an article: undefined during the read, and
 * empty after a failure, which leaves the article in the system's fonts.
 */
export function useFontCss() {
  const {readAssetBase64} = useServices();
  const {data, isError} = useQuery({
    queryKey: ['articleFontCss'],
    queryFn: () => readFontCss(readAssetBase64),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    retry: false,
  });
  return isError ? '' : data;
}
