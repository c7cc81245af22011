import { expect, expectAccessible } from '../support';
import { goBack } from '../support/navigation';
import { getMemoField, getMemoStatus, launchToDetail, test } from './memoPage';

test('acceptance check 9: a memo written on one device shows on another', async ({
  page,
  phone,
  addPhone,
  addStudent,
  student,
}) => {
  await launchToDetail(phone, student);
  await getMemoField(page).pressSequentially('성적증명서 챙기기');
  await expect(getMemoStatus(page)).toHaveText('Saved');

  const secondPhone = await addPhone();
  await launchToDetail(secondPhone, await addStudent({ name: student.name }));
  await expect(getMemoField(secondPhone.page)).toHaveValue('성적증명서 챙기기');
  await expectAccessible(secondPhone.page);
});

test('a row shows that it has a memo until the text is cleared', async ({ page, phone, student, serverMemo }) => {
  const rowWithMemo = page.getByLabel(/Has a memo/);
  await serverMemo.setText('지울 메모');
  await phone.launch(student);
  await rowWithMemo.click();

  await getMemoField(page).clear();
  await expect.poll(serverMemo.getText).toBeUndefined();
  await goBack(page);
  await expect(rowWithMemo).toHaveCount(0);
});

for (const [destination, leave] of [
  ['the screen', (phone) => goBack(phone.page)],
  ['the app', (phone) => phone.setInBackground(true)],
]) {
  test(`leaving ${destination} sends the memo before the debounce ends`, async ({
    page,
    phone,
    student,
    serverMemo,
  }) => {
    await page.clock.install();
    await launchToDetail(phone, student);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await getMemoField(page).fill('바로 보내기');
    await expect(getMemoStatus(page)).toHaveText('Saving…');

    await leave(phone);
    await expect.poll(serverMemo.getText).toBe('바로 보내기');
  });
}

test('a save during Hangul composition does not split the syllable', async ({ page, phone, student, serverMemo }) => {
  await launchToDetail(phone, student);
  await getMemoField(page).focus();
  const session = await page.context().newCDPSession(page);
  const setComposition = (text: string) =>
    session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });

  await setComposition('ㅎ');
  await setComposition('하');
  await expect(getMemoStatus(page)).toHaveText('Saved');
  await setComposition('학');
  await session.send('Input.insertText', { text: '학' });

  await expect.poll(serverMemo.getText).toBe('학');
});

test("another device's change is offered and does not replace the text being typed", async ({
  page,
  phone,
  student,
  serverMemo,
}) => {
  await launchToDetail(phone, student);
  await getMemoField(page).fill('쓰는 중');
  await expect(getMemoStatus(page)).toHaveText('Saved');

  await serverMemo.setText('다른 기기의 메모');
  await expect(page.getByRole('group', { name: /changed on another device/ })).toContainText('다른 기기의 메모');
  await expect(getMemoField(page)).toHaveValue('쓰는 중');

  await page.getByRole('button', { name: 'Use this version' }).click();
  await expect(getMemoField(page)).toHaveValue('다른 기기의 메모');
});

test('the countdown counts an emoji as one character, as the server does', async ({
  page,
  phone,
  student,
  serverMemo,
}) => {
  await launchToDetail(phone, student);
  await getMemoField(page).fill('🐦'.repeat(1_999));
  await expect(page.getByText('1 character left')).toBeVisible();
  await expect.poll(serverMemo.getText).toBe('🐦'.repeat(1_999));
});

test('text over the limit is kept, with the number of characters to remove', async ({ page, phone, student }) => {
  await launchToDetail(phone, student);
  await getMemoField(page).fill('가'.repeat(2_003));
  await expect(page.getByText('Remove 3 characters to sync')).toBeVisible();
  await expect(getMemoField(page)).toHaveValue('가'.repeat(2_003));
});

test('the editor stays in view when the visible area shrinks, as it does under a keyboard', async ({
  page,
  phone,
  student,
  board,
}) => {
  await board.posts[0].edit({ body: '긴 본문입니다.\n'.repeat(60) });
  await launchToDetail(phone, student);
  await getMemoField(page).fill('한 줄\n'.repeat(30));

  await page.setViewportSize({ width: 390, height: 480 });
  await expect(getMemoField(page)).toBeInViewport({ ratio: 1 });
  await expect(getMemoStatus(page)).toBeInViewport();
});
