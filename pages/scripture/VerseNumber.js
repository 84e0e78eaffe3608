import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';

import {FONT_FAMILIES} from '../../styles/fonts';

// React Native cannot shift the baseline of nested text.
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NO_BREAK_SPACE = '\u00a0';

/** Renders a superscript verse number inside a text. */
export function VerseNumber({verse}) {
  const {colors} = useTheme();

  return (
    <Text style={[styles.number, {color: colors.primary}]}>
      {String(verse).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit])}
      {NO_BREAK_SPACE}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: {fontFamily: FONT_FAMILIES.sansSemiBold},
});
