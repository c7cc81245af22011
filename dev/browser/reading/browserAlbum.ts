import type { Album } from '@kkachi/mobile/repositories/readingPorts.ts';

import type { SystemPermissions } from '../standIn';

/** The browser's downloads folder stands in for the album. */
export const createBrowserAlbum = (permissions: SystemPermissions): Album => ({
  requestAccess: async () => (await permissions.request('photos')) === 'granted',
  download: (url, onProgress) => {
    const request = new XMLHttpRequest();
    const link = document.createElement('a');
    return {
      finished: new Promise((resolve, reject) => {
        request.open('GET', url);
        request.responseType = 'arraybuffer';
        request.onprogress = onProgress;
        request.onload = () => resolve({ status: request.status, firstBytes: new Uint8Array(request.response) });
        request.onerror = () => reject(new Error(`${url} could not be fetched`));
        request.send();
      }),
      addToAlbum: async (fileName) => {
        link.href = URL.createObjectURL(new Blob([request.response]));
        link.download = fileName;
        link.click();
      },
      discard: async () => {
        request.abort();
        URL.revokeObjectURL(link.href);
      },
    };
  },
});
