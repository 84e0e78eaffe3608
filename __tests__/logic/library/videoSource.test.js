import {createVideoSource} from '../../../logic/library/videoSource';

test('a media file plays in a video element', () => {
  const {html} = createVideoSource('https://example.com/clip.MP4?name="a"');

  expect(html).toContain(
    '<video src="https://example.com/clip.MP4?name=&quot;a&quot;"',
  );
});

test.each([
  [
    'https://www.youtube.com/watch?app=desktop&v=video_ID',
    'https://www.youtube-nocookie.com/embed/video_ID',
  ],
  [
    'https://youtu.be/video_ID?si=share',
    'https://www.youtube-nocookie.com/embed/video_ID',
  ],
  [
    'https://vimeo.com/123/9f2c?share=copy',
    'https://player.vimeo.com/video/123?h=9f2c',
  ],
  ['https://vimeo.com/123', 'https://player.vimeo.com/video/123'],
  [
    'https://example.com/player?file=a.mp4',
    'https://example.com/player?file=a.mp4',
  ],
])('page %s loads %s', (url, expectedUri) => {
  expect(createVideoSource(url)).toEqual({uri: expectedUri});
});
