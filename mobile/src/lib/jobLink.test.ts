import { parseJobLink } from './jobLink';

const JOB_ID = '0b9f6c1e-52a4-4d3b-9c77-1f2e3d4c5b6a';

describe('parseJobLink', () => {
  it.each([
    `zanat://j/${JOB_ID}`,
    `zanat://j/${JOB_ID.toUpperCase()}/`,
    `https://example.com/j/${JOB_ID}?source=chat`,
    `exp://192.168.1.10:8081/--/j/${JOB_ID}`,
  ])('returns the job id of %s', (url) => {
    expect(parseJobLink(url)).toBe(JOB_ID);
  });

  it.each(['', 'zanat://', 'zanat://j/42', `zanat://j/${JOB_ID}0`, `zanat://company/${JOB_ID}`])(
    'returns null for "%s"',
    (url) => {
      expect(parseJobLink(url)).toBeNull();
    },
  );
});
