export function joinTexts(texts) {
  return texts.filter(Boolean).join('\n');
}
