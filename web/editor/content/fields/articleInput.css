/* Overrides the rich-text input, which sets no space between paragraphs. */
[data-article-input] [contenteditable] > :is(p, h2, ul, ol, blockquote) {
  margin-bottom: 0.75em !important;
}
