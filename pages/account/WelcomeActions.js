import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../components/buttons/AppPressable';
import {Button} from '../../components/buttons/Button';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {
  FIXED_SHAPE_FONT_SCALE,
  SPACING,
  TOUCH_TARGET,
} from '../../styles/metrics';
import {GoogleButton} from './GoogleButton';

/** Renders the verse of Welcome and the ways to sign up or in. */
export function WelcomeActions() {
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.verse}>
        <AppText
          variant="quote"
          color="onHero"
          align="center"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {translate('account.welcome.verse')}
        </AppText>
        <AppText
          variant="overline"
          color="onHeroVariant"
          align="center"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {translate('account.welcome.verseReference')}
        </AppText>
      </View>
      <Button
        label={translate('account.welcome.signUp')}
        variant="heroLight"
        onPress={() => navigation.navigate('SignUp')}
        testID="welcome.signUpButton"
      />
      <GoogleButton variant="heroOutlined" testID="welcome.googleButton" />
      <AppPressable
        onPress={() => navigation.navigate('SignIn')}
        style={styles.signIn}
        testID="welcome.signInButton">
        <AppText color="onHero" align="center">
          {translate('account.welcome.hasAccount')}{' '}
          <AppText variant="bodyStrong" color="onHero">
            {translate('account.signIn.submit')}
          </AppText>
        </AppText>
      </AppPressable>
    </>
  );
}

const styles = StyleSheet.create({
  verse: {
    alignSelf: 'center',
    maxWidth: 288,
    gap: SPACING.xs,
    marginBottom: SPACING.lg,
  },
  signIn: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
