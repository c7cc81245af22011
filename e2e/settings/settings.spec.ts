import { expect, expectAccessible, test } from '../support';
import { goBack, openSettings } from '../support/navigation';

const DARK_THEME_TEXT_COLOR = 'rgb(242, 244, 245)';

test('Settings counts the subscriptions and leads to the Board picker', async ({ page, phone, campus, addStudent }) => {
  const [first, second] = [await campus.addBoard(), await campus.addBoard()];
  const student = await addStudent({ follows: [first] });
  await phone.launch(student);
  await openSettings(page);
  const row = page.getByRole('button', { name: 'Subscriptions' });
  await expect(row).toContainText('1 board');
  await expect(page.getByText(/^Kkachi \d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessible(page);

  await student.api('PUT /subscriptions/{boardId}', { params: { boardId: second.id } });
  await expect(row).toContainText('2 boards');
  await row.click();
  await expect(page.getByRole('heading', { name: 'Choose boards' })).toBeVisible();
});

test('the theme and the language change at once and last through a restart', async ({ page, phone, addStudent }) => {
  await phone.launch(await addStudent());
  await openSettings(page);
  await page.getByRole('button', { name: 'Theme' }).click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  const title = page.getByRole('heading', { name: '설정', exact: true });
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT_COLOR);

  await page.reload();
  await openSettings(page);
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await expectAccessible(page);
});

test('the notice and each licence open, offline too', async ({ page, phone, addStudent }) => {
  await phone.launch(await addStudent());
  await phone.setOffline(true);
  await openSettings(page);
  await page.getByRole('button', { name: 'Unofficial-service notice' }).click();
  await expect(page.getByText('not affiliated with the university')).toBeVisible();
  await goBack(page);

  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: '@babel/runtime' }).click();
  await expect(page.getByRole('dialog', { name: 'MIT' })).toContainText(
    /Sebastian McKenzie.*Permission is hereby granted/s,
  );
});
