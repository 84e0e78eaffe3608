import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {AppText} from '../../../components/text/AppText';
import {useStaffRoles} from '../../../data/editor/staffRoles';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {SignOutButton} from '../../../pages/account/SignOutButton';
import {SPACING} from '../../../styles/metrics';
import {SidebarLink} from './SidebarLink';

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

export function Sidebar({section}) {
  const {colors} = useTheme();
  const {email} = useSession();
  const {data: roles} = useStaffRoles();

  return (
    <View
      role="navigation"
      style={[styles.sidebar, {backgroundColor: colors.surface}]}>
      <Row style={styles.brand}>
        <LandscapeTile size={44} />
        <View>
          <AppText variant="subheadline">
            {translate('navigation.appName')}
          </AppText>
          <AppText variant="caption">{translate('editor.name')}</AppText>
        </View>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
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
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.account, {borderColor: colors.outlineVariant}]}>
        <AppText variant="caption" align="center" numberOfLines={1}>
          {email}
        </AppText>
        <SignOutButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {width: 232},
  brand: {padding: SPACING.xxl},
  links: {gap: SPACING.lg, paddingHorizontal: SPACING.md},
  groupTitle: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
  account: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
  },
});
