import {
  createInviteLink,
  formatInviteCode,
} from '@streamside/functions/domain/inviteCodes';
import {setStringAsync} from 'expo-clipboard';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {QrCode} from '../../../components/media/QrCode';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';

export function InviteCard({inviteCode}) {
  const [isCopied, setIsCopied] = useState(false);
  const formattedCode = formatInviteCode(inviteCode);

  async function copyCode() {
    setIsCopied(await setStringAsync(formattedCode));
  }

  return (
    <Card style={styles.card}>
      <QrCode
        text={createInviteLink(inviteCode)}
        label={translate('groups.invite.qrLabel')}
      />
      <AppText
        variant="display"
        align="center"
        selectable
        style={styles.code}
        testID="invite.code">
        {formattedCode}
      </AppText>
      <Button
        label={translate(
          isCopied ? 'groups.invite.copied' : 'groups.invite.copy',
        )}
        icon={isCopied ? 'check' : 'content-copy'}
        variant="text"
        isCompact
        onPress={copyCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.sm},
  code: {marginTop: SPACING.xs, letterSpacing: 2},
});
