export const FONT_FAMILIES = {
  sans: 'Figtree_400Regular',
  sansMedium: 'Figtree_500Medium',
  sansSemiBold: 'Figtree_600SemiBold',
  sansBold: 'Figtree_700Bold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifMedium: 'Literata_500Medium',
  serifSemiBold: 'Literata_600SemiBold',
};

/** The font files by family name, for expo-font's `useFonts`. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.sans]: require('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  [FONT_FAMILIES.sansMedium]: require('@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf'),
  [FONT_FAMILIES.sansSemiBold]: require('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  [FONT_FAMILIES.sansBold]: require('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
  [FONT_FAMILIES.serif]: require('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
  [FONT_FAMILIES.serifItalic]: require('@expo-google-fonts/literata/400Regular_Italic/Literata_400Regular_Italic.ttf'),
  [FONT_FAMILIES.serifMedium]: require('@expo-google-fonts/literata/500Medium/Literata_500Medium.ttf'),
  [FONT_FAMILIES.serifSemiBold]: require('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};
