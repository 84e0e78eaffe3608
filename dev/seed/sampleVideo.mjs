/** `.invalid` never resolves. dev/fakes/webView.js supplies the clip for this URL. */
export const SAMPLE_VIDEO = {
  id: 'sample-video',
  title: 'A moment by the stream',
  discipline: 'prayer',
  type: 'video',
  summary: 'A short, silent clip for trying the video player.',
  url: 'https://streamside.invalid/sample-clip.mp4',
  body: '<p>Breathe slowly while you watch, and then read Psalm 23:2.</p>',
};
