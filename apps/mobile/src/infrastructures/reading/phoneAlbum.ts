import {
  CachesDirectoryPath,
  downloadFile,
  getFSInfo,
  moveFile,
  read,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { POSTER_SIGNATURE_BYTES } from '@kkachi/api';
import { CameraRoll, iosRequestAddOnlyGalleryPermission } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import { encodedOnce } from '../../entities/addresses';
import { type Album, type AlbumDownload, AlbumRefusal } from '../../repositories/readingPorts';

type NativeError = Error & { code?: string; domain?: string };

const LAST_ANDROID_TO_NEED_PERMISSION = 28;
const PROGRESS_INTERVAL_MS = 500;
// Longer than the caller's wait for progress, so that a stall is reported as one on both systems.
const NATIVE_TIMEOUT_MS = 60_000;
const NEARLY_FULL_BYTES = 50e6;

const requestAccess = async (): Promise<boolean> => {
  if (Platform.OS === 'ios') return ['granted', 'limited'].includes(await iosRequestAddOnlyGalleryPermission());
  if (Number(Platform.Version) > LAST_ANDROID_TO_NEED_PERMISSION) return true;
  return (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted';
};

// Android names the cause. iOS words it in the phone's language, so there the free space tells.
const isDiskFull = async ({ message }: NativeError): Promise<boolean> =>
  message.includes('ENOSPC') || (await getFSInfo()).freeSpace < NEARLY_FULL_BYTES;

const throwExplained = async (error: NativeError): Promise<never> => {
  if (error.code?.startsWith('E_PHOTO_LIBRARY_AUTH')) throw new AlbumRefusal('denied');
  throw (await isDiskFull(error)) ? new AlbumRefusal('diskFull') : error;
};

/** The library reads a saved photo back, which add-only access forbids. A real failure has another domain. */
const onlyReadBackFailed = ({ code, domain }: NativeError): boolean =>
  code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';

let downloadsStarted = 0;

const download = (url: string, onProgress: () => void): AlbumDownload => {
  downloadsStarted += 1;
  let path = `${CachesDirectoryPath}/poster-${downloadsStarted}.download`;
  const { jobId, promise } = downloadFile({
    fromUrl: encodedOnce(url),
    toFile: path,
    begin: onProgress,
    progress: onProgress,
    progressInterval: PROGRESS_INTERVAL_MS,
    connectionTimeout: NATIVE_TIMEOUT_MS,
    readTimeout: NATIVE_TIMEOUT_MS,
  });

  return {
    finished: promise
      .then(async ({ statusCode, bytesWritten }) => {
        // `promise` also resolves on an HTTP error status and, on iOS, when `toFile` could not be written.
        if (statusCode !== 200) return { status: statusCode, firstBytes: new Uint8Array() };
        if (!bytesWritten) throw new Error(`downloadFile wrote 0 bytes to ${path}`);
        // The library's "ascii" keeps all eight bits.
        const signature = await read(path, POSTER_SIGNATURE_BYTES, 0, 'ascii');
        return { status: statusCode, firstBytes: Uint8Array.from([...signature].map((byte) => byte.charCodeAt(0))) };
      })
      .catch(throwExplained),
    addToAlbum: async (fileName) => {
      const namedPath = `${CachesDirectoryPath}/${fileName}`;
      await moveFile(path, namedPath).catch(throwExplained);
      path = namedPath;
      // Naming an album would need leave to read the library.
      await CameraRoll.saveAsset(`file://${path}`, { type: 'photo' }).catch(
        (error: NativeError) => onlyReadBackFailed(error) || throwExplained(error),
      );
    },
    discard: async () => {
      stopDownload(jobId);
      await unlink(path).catch(() => undefined);
    },
  };
};

export const phoneAlbum: Album = { requestAccess, download };
