import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharePdf } from './pdfSharing';
import { openSharedDirectory } from './shareSheet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<h1>CV</h1>', fileName: 'CV-Elira-Hoxha.pdf', marginPt: 48 };

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'generated.pdf');
    file.write(options?.html ?? '');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

describe('sharePdf', () => {
  it('prints on A4', async () => {
    await sharePdf(DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
  });

  it('shares the file under the given name', async () => {
    await sharePdf(DOCUMENT);

    expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/CV-Elira-Hoxha\.pdf$/);
  });

  it('replaces an earlier file of the same name', async () => {
    await sharePdf(DOCUMENT);

    await sharePdf({ ...DOCUMENT, html: 'newer' });

    expect(await new File(openSharedDirectory(), DOCUMENT.fileName).text()).toBe('newer');
  });
});
