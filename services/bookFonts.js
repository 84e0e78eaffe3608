import {FONT_ASSETS, FONT_FAMILIES} from '../styles/fonts';

export function createBookFonts(readAssetBase64) {
  const readFont = (family) => readAssetBase64(FONT_ASSETS[family]);

  return {
    /** Resolves with the base64 of each bundled face that a PDF embeds. */
    readFonts: async () => ({
      regular: await readFont(FONT_FAMILIES.serif),
      italic: await readFont(FONT_FAMILIES.serifItalic),
      semiBold: await readFont(FONT_FAMILIES.serifSemiBold),
    }),
  };
}
