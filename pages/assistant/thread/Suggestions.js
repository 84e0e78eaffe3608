import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../../components/lists/ListRow';
import {ListSection} from '../../../components/lists/ListSection';
import {IconTile} from '../../../components/media/IconTile';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {DISCIPLINE_ICONS} from '../../../styles/disciplineIcons';
import {SPACING} from '../../../styles/metrics';

const MODE_DISCIPLINES = {
  question: 'bible',
  journal: 'journaling',
  prayer: 'prayer',
};

export function Suggestions({mode, canAsk, onSelect}) {
  const discipline = MODE_DISCIPLINES[mode];
  const {title, message, suggestions} = translate(`assistant.modes.${mode}`);

  return (
    <View style={styles.suggestions}>
      <View style={styles.introduction}>
        <IconTile
          icon={DISCIPLINE_ICONS[discipline]}
          color={discipline}
          size={48}
          isRound
        />
        <AppText
          variant="headline"
          align="center"
          role="heading"
          aria-level={2}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {canAsk && (
        <ListSection title={translate('assistant.suggestions')}>
          {suggestions.map((text) => (
            <ListRow key={text} title={text} onPress={() => onSelect(text)} />
          ))}
        </ListSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {gap: SPACING.sm},
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
