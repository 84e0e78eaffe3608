import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {AppText} from '../../../components/text/AppText';
import {useStaffRoles} from '../../../data/editor/staffRoles';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {SignOutButton} from '../../../pages/account/SignOutButton';
import {SPACING} from '../../../styles/metrics';
import {SidebarLink} from './SidebarLink';
import {useIsNarrow} from './useIsNarrow';

const LINKS_BY_ROLE = {
  editor: [
    {routeName: 'Devotionals', icon: 'weather-sunset-up'},
    {routeName: 'Calendar', icon: 'calendar-month-outline'},
    {routeName: 'Challenges', icon: 'flag-variant-outline'},
    {routeName: 'Library', icon: 'bookshelf'},
    {routeName: 'Themes', icon: 'diamond-stone'},
  ],
  moderator: [
    {routeName: 'Reports', icon: 'shield-alert-outline'},
    {routeName: 'Suspensions', icon: 'account-cancel-outline'},
    {routeName: 'Inquiries', icon: 'church-outline'},
  ],
};

/** Renders the links of the account's roles. In a narrow window it is a bar with a menu button. */
export function Sidebar({section}) {
  const {colors} = useTheme();
  const {email} = useSession();
  const {data: roles} = useStaffRoles();
  const isNarrow = useIsNarrow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View
      role="navigation"
      style={[
        isNarrow ? styles.bar : styles.sidebar,
        {backgroundColor: colors.surface},
      ]}>
      <Row style={isNarrow ? styles.narrowBrand : styles.brand}>
        <LandscapeTile size={44} />
        <View style={styles.names}>
          <AppText variant="subheadline">
            {translate('navigation.appName')}
          </AppText>
          <AppText variant="caption">{translate('editor.name')}</AppText>
        </View>
        {isNarrow && (
          <IconButton
            icon={isMenuOpen ? 'close' : 'menu'}
            label={translate('editor.menu')}
            aria-expanded={isMenuOpen}
            onPress={() => setIsMenuOpen(!isMenuOpen)}
          />
        )}
      </Row>
      {(!isNarrow || isMenuOpen) && (
        <>
          <ScrollView
            contentContainerStyle={styles.links}
            testID="editor.sections">
            {roles.map((role) => (
              <View key={role}>
                <AppText variant="overline" style={styles.groupTitle}>
                  {translate(`editor.roles.${role}`)}
                </AppText>
                {LINKS_BY_ROLE[role].map((link) => (
                  <SidebarLink
                    key={link.routeName}
                    {...link}
                    isCurrent={link.routeName === section}
                    onNavigate={() => setIsMenuOpen(false)}
                  />
                ))}
              </View>
            ))}
          </ScrollView>
          <View style={[styles.account, {borderColor: colors.outlineVariant}]}>
            <AppText
              variant="caption"
              align="center"
              numberOfLines={1}
              style={styles.email}>
              {email}
            </AppText>
            <SignOutButton />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {minWidth: 232},
  bar: {maxHeight: '100%'},
  brand: {padding: SPACING.xxl},
  narrowBrand: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  names: {flexGrow: 1},
  // A long address is truncated instead of widening the sidebar.
  email: {width: 0, minWidth: '100%'},
  links: {gap: SPACING.lg, paddingHorizontal: SPACING.md},
  groupTitle: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
  account: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
  },
});
