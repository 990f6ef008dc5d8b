import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const html = '<h1>Convenio</h1>';

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'Print', `${crypto.randomUUID()}.pdf`);
    file.create({ intermediates: true });

    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('renders the PDF on Letter paper', async () => {
  await documents.sharePdf({ html, fileName: 'convenio.pdf' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html, width: 8.5 * 72, height: 11 * 72 }),
  );
});

it("ignores the phone's font size", async () => {
  await documents.sharePdf({ html, fileName: 'convenio.pdf' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it.each([
  ['convenio-0048213.pdf', 'convenio-0048213.pdf'],
  ['convenio-48/213 #2.pdf', 'convenio-48-213-2.pdf'],
])('shares %p under the name %p', async (fileName, expected) => {
  await documents.sharePdf({ html, fileName });

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}Print/${expected}`, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('keeps only the last PDF', async () => {
  await documents.sharePdf({ html, fileName: 'first.pdf' });
  await documents.sharePdf({ html, fileName: 'second.pdf' });

  expect(new Directory(Paths.cache, 'Print').list().map(({ name }) => name)).toEqual([
    'second.pdf',
  ]);
});

it('resolves when the user closes the iOS print dialog', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(documents.printHtml(html)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
  jest.mocked(printAsync).mockRejectedValue(error);

  await expect(documents.printHtml(html)).rejects.toBe(error);
});
