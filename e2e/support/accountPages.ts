import type { Page } from '@playwright/test';

export const getProviderButton = (page: Page, provider = 'Kakao') =>
  page.getByRole('button', { name: `Sign in with ${provider}` });

export const chooseLogin = (page: Page, choice: string) =>
  page.getByRole('dialog', { name: 'Test login' }).getByRole('button', { name: choice }).click();

export const signInAs = async (page: Page, name: string, provider?: string) => {
  await getProviderButton(page, provider).click();
  await page.getByRole('textbox', { name: 'Any other name' }).fill(name);
  await chooseLogin(page, 'Continue');
};
