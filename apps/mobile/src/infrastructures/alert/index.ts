import type { AlertPorts } from '../../repositories/alertPorts';

export const createPhoneAlertPorts = (): AlertPorts => ({});
