import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { sendRequest: jest.fn(), addListener: jest.fn() },
}));

// axios looks for React Native's networking classes when it loads, and Jest installs none of them.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

const nativeClient = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;
const axios = jest.requireActual('axios');
const { createApiSettings } = jest.requireActual('./api');

describe('address', () => {
  it.each([undefined, '', 'api.example.mx', 'http://api.example.mx'])(
    'refuses %p in a release build',
    (apiUrl) => {
      expect(() => createApiSettings(apiUrl, true)).toThrow('must start with https://,');
    },
  );

  it('accepts HTTP in a development build', () => {
    expect(createApiSettings('http://localhost:3000', false).baseUrl).toBe('http://localhost:3000');
  });

  it('loses its trailing slash, so that a photo path can be appended', () => {
    expect(createApiSettings('https://localhost/', true).baseUrl).toBe('https://localhost');
  });
});

describe('upload', () => {
  const REQUEST_ID = 1;
  const FILE_PART = { uri: 'file:///photos/a.jpg', name: 'a.jpg', type: 'image/jpeg' };

  async function startUpload(onUploadProgress = jest.fn()) {
    const { baseUrl, adapter } = createApiSettings('https://localhost', true);
    const form = new FormData();
    form.append('file', FILE_PART);
    nativeClient.addListener.mockImplementation(
      DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
    );

    axios.post(baseUrl, form, { adapter, onUploadProgress });
    await flushPromises();

    const [, , , headers, body, , , , assignRequestId] = nativeClient.sendRequest.mock.lastCall;
    assignRequestId(REQUEST_ID);

    return { headers, body };
  }

  it('hands the file part to the native client', async () => {
    const { body } = await startUpload();

    expect(body.getParts()).toMatchObject([FILE_PART]);
  });

  it('leaves the content type to the native client, which adds the boundary', async () => {
    const { headers } = await startUpload();

    expect(headers).not.toHaveProperty('content-type');
  });

  it('reports the progress of the native client', async () => {
    const onUploadProgress = jest.fn();
    await startUpload(onUploadProgress);

    DeviceEventEmitter.emit('didSendNetworkData', [REQUEST_ID, 8192, 300_000]);

    expect(onUploadProgress).toHaveBeenCalledWith(expect.objectContaining({ loaded: 8192 }));
  });
});
