/* Two tones, so that the ring shows on every background. Text fields have a caret. */
#root :focus-visible:not(input, textarea, [contenteditable], [aria-modal]) {
  outline: 2px solid #0e1918;
  outline-offset: -4px;
  box-shadow: inset 0 0 0 5px #fff;
}

[aria-modal] {
  outline: none;
}
