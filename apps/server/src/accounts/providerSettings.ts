export const providerSettingsShape = {};
