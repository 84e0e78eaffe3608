import {Page} from '../../../components/layout/Page';
import {useInitialDraft} from '../../../data/chat/messageDrafts';
import {useReadMarkers} from '../../../data/chat/readMarkers';
import {EMPTY_DRAFT} from '../../../logic/chat/draft';
import {ChatView} from './ChatView';

/** Renders `ChatView` once the draft and the read marker have been read from the device. */
export function ChatLoader(viewProps) {
  const {conversationId, title} = viewProps;
  const {data: draft} = useInitialDraft(conversationId);
  const {data: markers} = useReadMarkers();

  if (draft === undefined || !markers) {
    return <Page title={title} />;
  }
  return (
    <ChatView
      {...viewProps}
      initialDraft={draft ?? EMPTY_DRAFT}
      marker={markers.find(({id}) => id === conversationId)}
    />
  );
}
