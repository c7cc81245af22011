import { expect, expectAccessible, plainPoster, test } from '../support';

test('one phone goes offline and starts cold while another stays online', async ({
  campus,
  addStudent,
  phone,
  page,
  addPhone,
}) => {
  const board = await campus.addBoard({
    posts: [{ title: '근로장학생 모집', posters: [await plainPoster()], files: [{ name: '신청서.hwp' }] }],
  });
  const student = await addStudent({ follows: [board] });
  const other = await addPhone();
  for (const device of [phone, other]) {
    await device.launch(student);
    await expect(device.page.getByText('근로장학생 모집')).toBeVisible();
  }
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('근로장학생');

  await phone.setOffline(true);
  await board.posts[0].edit({ title: '근로장학생 추가 모집' });
  await page.reload();

  await expect(other.page.getByText('근로장학생 추가 모집')).toBeVisible();
  await expect(page.getByText('근로장학생 모집')).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByText('근로장학생 추가 모집')).toBeVisible();
});

test('text at 200% doubles type and line heights, and goes back', async ({ campus, addStudent, phone, page }) => {
  const board = await campus.addBoard({ posts: [{ title: '수강신청 안내' }] });
  await phone.launch(await addStudent({ follows: [board] }));
  const title = page.getByText('수강신청 안내');
  const sizes = () =>
    title.evaluate((element) =>
      [getComputedStyle(element).fontSize, getComputedStyle(element).lineHeight].map(parseFloat),
    );
  const usual = await sizes();

  await phone.setSystem({ textScale: 2 });
  await expect.poll(sizes).toEqual(usual.map((size) => size * 2));
  await expectAccessible(page);
  await phone.setSystem({ textScale: 1 });
  await expect.poll(sizes).toEqual(usual);
});
