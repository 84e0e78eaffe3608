/* An article has space between its paragraphs; a journal entry has none. */
[data-article-input] [contenteditable] > :is(p, h2, ul, ol, blockquote) {
  margin-bottom: 0.75em;
}
