import { expect } from '../support';
import { openTab } from '../support/navigation';
import { getMemoField, openDetail, test, TITLE } from './memoPage';

test('an announcement with a memo opens offline when the feed does not hold it', async ({
  page,
  phone,
  student,
  board,
  serverMemo,
}) => {
  await serverMemo.setText('서류 챙기기');
  await student.api('DELETE /subscriptions/{boardId}', { params: { boardId: board.id } });
  await phone.launch(student);
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain(TITLE);

  await phone.setOffline(true);
  await page.reload();
  await openTab(page, 'Calendar');
  await openTab(page, 'Saved');
  await openDetail(page);
  await expect(page.getByText('포털에서 신청하세요.')).toBeVisible();
  await expect(getMemoField(page)).toHaveValue('서류 챙기기');
});
