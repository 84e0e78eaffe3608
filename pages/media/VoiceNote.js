import {VoicePlayer} from './voice/VoicePlayer';

/** The key resets playback when a list reuses the row for another attachment. */
export function VoiceNote({attachment, style}) {
  return (
    <VoicePlayer key={attachment.id} attachment={attachment} style={style} />
  );
}
