import {Asset} from 'expo-asset';

import {FONT_ASSETS, FONT_FAMILIES} from '../styles/fonts';

export function createBookFonts(files) {
  async function readFont(family) {
    const {localUri} = await Asset.fromModule(
      FONT_ASSETS[family],
    ).downloadAsync();
    return files.readBase64(localUri);
  }

  return {
    /** Resolves with the base64 of each bundled face that a PDF embeds. */
    readFonts: async () => ({
      regular: await readFont(FONT_FAMILIES.serif),
      italic: await readFont(FONT_FAMILIES.serifItalic),
      semiBold: await readFont(FONT_FAMILIES.serifSemiBold),
    }),
  };
}
