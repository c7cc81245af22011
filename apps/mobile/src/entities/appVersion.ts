import { compare, validate } from 'compare-versions';

/** Compares as numbers, so 1.10.0 is above 1.9.0. A version that cannot be read locks nobody out. */
export const isBelowMinimum = (version: string, minimum: string): boolean =>
  validate(version) && validate(minimum) && compare(version, minimum, '<');
