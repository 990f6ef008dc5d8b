import { File, Paths } from 'expo-file-system';

import { getPhotoFileStore } from './photo-files';

jest.mock('expo-crypto', () => ({ getRandomValues: crypto.getRandomValues.bind(crypto) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { manipulate } = jest.requireMock('expo-image-manipulator').ImageManipulator;
const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const store = getPhotoFileStore('user-1');
const bitmap = { saveAsync: jest.fn(), release: jest.fn() };

function createCacheFile(name: string, sizeBytes: number) {
  const file = new File(Paths.cache, name);
  file.writeSync(new Uint8Array(sizeBytes));

  return file;
}

function createOriginal() {
  return createCacheFile('original.jpg', 4000);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  manipulate.mockReturnValue({ renderAsync: async () => bitmap, release: jest.fn() });
  bitmap.saveAsync.mockImplementation(async () => createCacheFile('compressed.jpg', 300));
  await store.deleteAllFiles();
});

describe('saveImage', () => {
  it('stores the compressed image under a random name', async () => {
    const photo = await store.saveImage(createOriginal());

    expect(photo).toEqual({ fileName: expect.stringMatching(/^\w{24}\.jpg$/), sizeBytes: 300 });
    expect(await store.listFileNames()).toEqual([photo.fileName]);
  });

  it('limits both sides to 1600 px', async () => {
    const original = createOriginal();

    await store.saveImage(original);

    expect(manipulate).toHaveBeenCalledWith(original.uri, { maxWidth: 1600, maxHeight: 1600 });
  });

  it('encodes a JPEG of quality 0.7', async () => {
    await store.saveImage(createOriginal());

    expect(bitmap.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('leaves no copy in the cache', async () => {
    await store.saveImage(createOriginal());

    expect(Paths.cache.list()).toEqual([]);
  });

  it('releases the bitmap when encoding fails', async () => {
    bitmap.saveAsync.mockRejectedValue(new Error('Writing image data failed'));

    await expect(store.saveImage(createOriginal())).rejects.toThrow('Writing image data failed');
    expect(bitmap.release).toHaveBeenCalled();
  });

  it('rejects on a full disk', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(100_000);

    await expect(store.saveImage(createOriginal())).rejects.toThrow('ENOSPC');
  });
});

describe('appendFileToForm', () => {
  it('adds a part that React Native sends as a JPEG file', async () => {
    const { fileName } = await store.saveImage(createOriginal());
    const form = new NativeFormData();

    store.appendFileToForm(form, 'file', fileName);

    expect(form.getParts()).toMatchObject([
      {
        uri: `${Paths.document.uri}photos/user-1/${fileName}`,
        headers: {
          'content-disposition': `form-data; name="file"; filename="${fileName}"`,
          'content-type': 'image/jpeg',
        },
      },
    ]);
  });

  it('throws for a missing file', () => {
    expect(() => store.appendFileToForm(new NativeFormData(), 'file', 'absent.jpg')).toThrow(
      'absent.jpg does not exist',
    );
  });
});

describe('deletion', () => {
  it('deletes one file', async () => {
    const first = await store.saveImage(createOriginal());
    const second = await store.saveImage(createOriginal());

    await store.deleteFile(first.fileName);

    expect(await store.listFileNames()).toEqual([second.fileName]);
  });

  it('ignores an absent file', async () => {
    await expect(store.deleteFile('absent.jpg')).resolves.toBeUndefined();
  });

  it("keeps another user's photos", async () => {
    const otherStore = getPhotoFileStore('user-2');
    const { fileName } = await otherStore.saveImage(createOriginal());

    await store.deleteAllFiles();

    expect(await otherStore.listFileNames()).toEqual([fileName]);
  });
});
