import { findAssetRefusal } from './jobMedia';

const MEGABYTE = 1024 * 1024;

it.each([
  { durationMs: 60_500, byteCount: 50 * MEGABYTE, expected: undefined },
  { durationMs: 60_501, byteCount: MEGABYTE, expected: 'video_too_long' },
  { durationMs: 1000, byteCount: 50 * MEGABYTE + 1, expected: 'video_too_large' },
])(
  'gives $expected for a video of $durationMs ms and $byteCount bytes',
  ({ expected, ...video }) => {
    const actual = findAssetRefusal({ kind: 'video', uri: 'file:///tour.mp4', ...video }, []);

    expect(actual).toBe(expected);
  },
);
