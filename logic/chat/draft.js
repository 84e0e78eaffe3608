export const EMPTY_DRAFT = {text: '', attachments: [], replyToId: null};

export function hasContent({text, attachments}) {
  return text.trim() !== '' || attachments.length > 0;
}

/** Returns one message per attachment, or one for the text alone. The first has the text and the reply. */
export function splitDraft({text, attachments, replyToId}) {
  const [firstAttachment = null, ...otherAttachments] = attachments;
  return [
    {text: text.trim(), attachment: firstAttachment, replyToId},
    ...otherAttachments.map((attachment) => ({
      text: '',
      attachment,
      replyToId: null,
    })),
  ];
}
