export const pdf = {
  /** Loads `html` in a hidden frame. A browser writes a PDF only from its print dialog. */
  async createFile({html, name}) {
    const frame = document.createElement('iframe');
    frame.title = name;
    frame.sandbox = 'allow-same-origin allow-modals';
    // With `display: none`, the frame would not load its fonts.
    frame.style = 'position: fixed; top: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument.fonts.ready;
    return {
      action: 'print',
      open: async () => frame.contentWindow.print(),
      remove: async () => frame.remove(),
    };
  },
};
