import * as fs from '@dr.pogodin/react-native-fs';
import { CameraRoll, iosRequestAddOnlyGalleryPermission } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { createStore } from 'zustand';

import { phoneAlbum } from '../../src/infrastructures/reading/phoneAlbum';
import { createPosterSaver } from '../../src/usecases/posterSaver';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  ...Object.fromEntries(
    ['downloadFile', 'stopDownload', 'read', 'moveFile', 'unlink', 'getFSInfo'].map((name) => [name, jest.fn()]),
  ),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
  iosRequestAddOnlyGalleryPermission: jest.fn(),
}));

const POSTER_URL = 'https://campus.example/poster.jpg';
const PNG = '\x89PNG\r\n\x1a\n and the rest of the poster';

let files, album, saver, connection;

const setPlatform = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};
const mockDownload = (run) => fs.downloadFile.mockImplementation((options) => ({ jobId: 7, promise: run(options) }));
const mockResponse = (statusCode, content = '') =>
  mockDownload(async ({ toFile }) => {
    if (content) files.set(toFile, content);
    return { statusCode, bytesWritten: content.length };
  });
const readFile = async (path) => files.get(path) ?? Promise.reject(new Error('ENOENT'));
const createNativeError = (fields) => Object.assign(new Error('Unknown error from a native module'), fields);

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  [files, album] = [new Map(), []];
  connection = { store: createStore(() => ({ online: true })) };
  saver = createPosterSaver({ ports: { album: phoneAlbum }, connection });
  setPlatform('ios', '18.0');
  mockResponse(200, PNG);
  fs.read.mockImplementation(async (path, length) => (await readFile(path)).slice(0, length));
  fs.unlink.mockImplementation((path) => readFile(path).then(() => files.delete(path)));
  fs.moveFile.mockImplementation(async (from, to) => files.set(to, await readFile(from)).delete(from));
  fs.getFSInfo.mockResolvedValue({ freeSpace: 9e9 });
  CameraRoll.saveAsset.mockImplementation(async (uri) => album.push(await readFile(uri.replace('file://', ''))));
  iosRequestAddOnlyGalleryPermission.mockResolvedValue('granted');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

// Every outcome must remove the temporary file.
afterEach(() => expect([...files.keys()]).toEqual([]));

test.each([
  ['ios', '18.0', 1, []],
  ['android', 28, 0, [['android.permission.WRITE_EXTERNAL_STORAGE']]],
  ['android', 33, 0, []],
])(
  '%s %s asks for the least permission and saves under the true extension',
  async (os, version, iosRequestCount, androidRequests) => {
    setPlatform(os, version);

    expect(await saver.save(POSTER_URL)).toBe('saved');
    expect(album).toEqual([PNG]);
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/\/caches\/.+\.png$/), {
      type: 'photo',
    });
    expect(iosRequestAddOnlyGalleryPermission).toHaveBeenCalledTimes(iosRequestCount);
    expect(PermissionsAndroid.request.mock.calls).toEqual(androidRequests);
  },
);

test.each([
  ['ios', 'denied'],
  ['ios', 'unavailable'],
  ['android', 'denied'],
  ['android', 'never_ask_again'],
])('on %s, "%s" downloads nothing, and saving works once allowed', async (os, status) => {
  setPlatform(os, 28);
  (os === 'ios' ? iosRequestAddOnlyGalleryPermission : PermissionsAndroid.request).mockResolvedValueOnce(status);

  expect(await saver.save(POSTER_URL)).toBe('denied');
  expect(fs.downloadFile).not.toHaveBeenCalled();
  expect(await saver.save(POSTER_URL)).toBe('saved');
});

test('the URL is percent-encoded once', async () => {
  await saver.save('https://campus.example/%ED%8F%AC 스터 100%.png?v=1');
  expect(fs.downloadFile.mock.calls[0][0].fromUrl).toBe(
    'https://campus.example/%ED%8F%AC%20%EC%8A%A4%ED%84%B0%20100%25.png?v=1',
  );
});

test.each([
  [404, '', 'gone'],
  [500, '', 'failed'],
  [200, '<!doctype html><html>', 'notImage'],
  [200, '', 'failed'],
])('status %i with body "%s" results in %s', async (status, content, outcome) => {
  mockResponse(status, content);
  expect(await saver.save(POSTER_URL)).toBe(outcome);
  expect(album).toEqual([]);
});

test.each([
  [{ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' }, 9e9, 'saved'],
  [{ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' }, 9e9, 'failed'],
  [{ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' }, 1e6, 'diskFull'],
  [{ code: 'E_UNABLE_TO_SAVE' }, 9e9, 'failed'],
  [{ code: 'E_PHOTO_LIBRARY_AUTH_DENIED' }, 9e9, 'denied'],
  [{ code: 'E_PHOTO_LIBRARY_AUTH_RESTRICTED' }, 9e9, 'denied'],
])('the album rejecting with %j and %i bytes free means %s', async (error, freeSpace, outcome) => {
  CameraRoll.saveAsset.mockRejectedValue(createNativeError(error));
  fs.getFSInfo.mockResolvedValue({ freeSpace });
  expect(await saver.save(POSTER_URL)).toBe(outcome);
});

test('ENOSPC during the download results in diskFull', async () => {
  mockDownload(async ({ toFile }) => {
    files.set(toFile, PNG.slice(0, 9));
    throw createNativeError({ code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' });
  });
  expect(await saver.save(POSTER_URL)).toBe('diskFull');
});

test('a download times out 15 seconds after its last progress event', async () => {
  mockDownload(({ toFile, progress }) => {
    files.set(toFile, PNG.slice(0, 9));
    for (const seconds of [10, 20, 30]) setTimeout(progress, seconds * 1000);
    return new Promise(() => undefined);
  });
  const saving = saver.save(POSTER_URL);

  await jest.advanceTimersByTimeAsync(44_000);
  expect(fs.stopDownload).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await saving).toBe('stalled');
  expect(fs.stopDownload).toHaveBeenCalledWith(7);
});

test('losing the connection results in offline, and no further download starts', async () => {
  mockDownload(async () => {
    connection.store.setState({ online: false });
    throw createNativeError({ code: 'NSURLErrorDomain:-1009' });
  });
  expect([await saver.save(POSTER_URL), await saver.save(POSTER_URL)]).toEqual(['offline', 'offline']);
  expect(fs.downloadFile).toHaveBeenCalledTimes(1);
});

test('a double tap saves once, however fast the save, and a later tap saves again', async () => {
  expect(await Promise.all([saver.save(POSTER_URL), saver.save(POSTER_URL)])).toEqual(['saved', undefined]);
  expect(await saver.save(POSTER_URL)).toBeUndefined();
  expect(album).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(2_000);
  expect(await saver.save(POSTER_URL)).toBe('saved');
});
