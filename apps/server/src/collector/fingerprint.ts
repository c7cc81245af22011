import { hash } from 'node:crypto';

export const fingerprint = (value: unknown): string => hash('sha256', JSON.stringify(value), 'base64url');
