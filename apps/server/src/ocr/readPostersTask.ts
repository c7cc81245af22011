/** Requested by whoever stores a poster that has not been read. */
export const READ_POSTERS = 'readPosters';
