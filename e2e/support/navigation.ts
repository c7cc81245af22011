import type { Page } from '@playwright/test';

export const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

export const goBack = (page: Page) => pressButton(page, 'Back');

export const openTab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name }).click();

export const openSettings = (page: Page) => openTab(page, /Settings|설정/);
