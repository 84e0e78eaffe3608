import {useNavigation} from '@react-navigation/native';
import {HANDOFF_DURATION_DAYS} from '@streamside/functions/domain/groups';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {usePopup} from '../../../components/popups/usePopup';
import {AppText} from '../../../components/text/AppText';
import {useOpenHandoff} from '../../../data/groupMembers';
import {useGroup} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {CloseGroupSheet} from '../../groups/CloseGroupSheet';
import {OfferCaption} from './OfferCaption';

export function HostedGroupCard({group}) {
  const {id: groupId, name} = group;
  const navigation = useNavigation();
  const handoff = useOpenHandoff(groupId);
  const isOnlyMember = useGroup(groupId).data?.memberCount === 1;
  const closure = usePopup();

  return (
    <Card>
      <Row>
        <LandscapeTile seed={groupId} size={56} />
        <View style={styles.titles}>
          <AppText variant="title">{name}</AppText>
          {handoff ? (
            <OfferCaption handoff={handoff} />
          ) : (
            <AppText variant="caption">
              {translate(
                `ownData.deletion.groups.${isOnlyMember ? 'onlyMember' : 'noOffer'}`,
                {dayCount: HANDOFF_DURATION_DAYS},
              )}
            </AppText>
          )}
        </View>
      </Row>
      {!handoff && !isOnlyMember && (
        <Row gap={SPACING.sm} isWrapping style={styles.buttons}>
          <Button
            label={translate('ownData.deletion.groups.handOff')}
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate('GroupHandoff', {groupId})}
            style={styles.button}
          />
          <Button
            label={translate('ownData.deletion.groups.close')}
            variant="outlined"
            isCompact
            onPress={() => closure.open()}
            style={styles.button}
          />
        </Row>
      )}
      {closure.isOpen && (
        <CloseGroupSheet group={group} onClose={closure.close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
  buttons: {marginTop: SPACING.xs},
  button: {flexGrow: 1},
});
