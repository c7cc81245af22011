// How the stand-in phone divides localStorage. The browser tests set a phone up through the same keys.
export const APP_PREFIX = 'app:';
export const VAULT_PREFIX = 'vault:';
export const SYSTEM_KEY = 'system';
