import {ASSISTANT_MODES} from '@streamside/functions/domain/assistant';
import {Keyboard, StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../components/inputs/ChipGroup';
import {Page} from '../../components/layout/Page';
import {DiscardGuard} from '../../components/popups/DiscardGuard';
import {usePopup} from '../../components/popups/usePopup';
import {MaxFontScaleContext} from '../../components/text/MaxFontScaleContext';
import {translate} from '../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../styles/metrics';
import {AllowanceCounter} from './AllowanceCounter';
import {AssistantMenu} from './AssistantMenu';
import {Caution} from './Caution';
import {QuestionComposer} from './composer/QuestionComposer';
import {ConsentSheet} from './ConsentSheet';
import {AssistantThread} from './thread/AssistantThread';
import {useAssistant} from './useAssistant';

export function AssistantPage({route}) {
  const assistant = useAssistant(route.params ?? {});
  const consentSheet = usePopup();
  const {status} = assistant;
  const hasConversation =
    status?.isAvailable !== false || assistant.exchanges.length > 0;
  const guardKey = `assistant.guard.${assistant.isWaiting ? 'waiting' : 'unsent'}`;

  function sendWithConsent() {
    if (status.hasConsent) {
      assistant.sendQuestion();
    } else {
      Keyboard.dismiss();
      consentSheet.open();
    }
  }

  return (
    <Page
      title={translate('assistant.title')}
      actions={
        <>
          {status?.isAvailable && <AllowanceCounter status={status} />}
          <AssistantMenu
            status={status}
            canClear={assistant.exchanges.length > 0 && !assistant.isWaiting}
            onCleared={assistant.resetRequest}
          />
        </>
      }
      isScrollable={false}
      footer={
        hasConversation && (
          <QuestionComposer assistant={assistant} onSend={sendWithConsent} />
        )
      }
      testID="assistant.page">
      {hasConversation && (
        <View style={styles.heading}>
          <MaxFontScaleContext value={FIXED_SHAPE_FONT_SCALE}>
            <ChipGroup
              isScrollable
              aria-label={translate('assistant.modeLabel')}
              options={ASSISTANT_MODES.map((value) => ({
                value,
                label: translate(`assistant.modes.${value}.name`),
              }))}
              value={assistant.mode}
              onChange={assistant.setMode}
              testID="assistant.mode"
            />
            <Caution />
          </MaxFontScaleContext>
        </View>
      )}
      <AssistantThread assistant={assistant} />
      {consentSheet.isOpen && (
        <ConsentSheet
          status={status}
          onAgreed={assistant.sendQuestion}
          onClose={consentSheet.close}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={assistant.hasUnsentText}
        title={translate(`${guardKey}.title`)}
        message={translate(`${guardKey}.message`)}
        confirmLabel={translate(`${guardKey}.confirm`)}
        cancelLabel={translate('assistant.guard.cancel')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
