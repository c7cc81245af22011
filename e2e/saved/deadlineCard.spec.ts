import { goBack, openTab, pressButton } from '../support/navigation';
import { expect, expectAccessible, getDay, getDetailStar, getDots, getRowButton, getRowStar, test } from './fixtures';

test.use({ timezoneId: 'America/Los_Angeles', colorScheme: 'dark' });

const getCard = (page) => page.getByTestId('deadline-card');

const chooseDeadline = async (page, date) => {
  await getDay(page, date).click();
  await pressButton(page, 'Apply');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

test('the card gives the badge, date, weekday, KST closing time and quoted line', async ({
  page,
  phone,
  student,
  posts,
}) => {
  await phone.launch(student);
  await getRowButton(page, posts.mentoring).click();

  await expect(getCard(page).getByRole('img', { name: 'closes in 10 days' })).toHaveText('D-10');
  await expect(getCard(page)).toContainText('Due Sat, Mar 20, 17:00 KST');
  await expect(getCard(page)).toContainText('Found in the text “신청 기간: 2027. 3. 20.(토) 17:00까지”');
});

test('saving a post without a deadline says so, and offers to set one', async ({ page, phone, student, posts }) => {
  await phone.launch(student);
  await getRowStar(page, posts.library).click();
  await expect(page.getByText('Add a deadline to get reminders')).toBeVisible();

  await pressButton(page, 'Set deadline');
  await expect(getDay(page, 'Mar 9')).toBeDisabled();
  await expectAccessible(page);
  await chooseDeadline(page, 'Mar 12');

  await expect(getRowButton(page, posts.library)).toContainText('D-2');
  await expect
    .poll(() => student.api('GET /saved'))
    .toMatchObject({ items: [{ ownDeadlineAt: '2027-03-12T14:59:59.999Z' }] });
});

test('an own deadline saves the post, and drives its calendar and alerts', async ({ page, phone, student, posts }) => {
  await phone.launch(student);
  await getRowButton(page, posts.mentoring).click();
  await pressButton(page, 'Set my own deadline');
  await chooseDeadline(page, 'Mar 18');

  await expect(getDetailStar(page)).toBeChecked();
  await expect(getCard(page)).toContainText('Due Thu, Mar 18');
  await expect(getCard(page)).toContainText('The announcement says Sat, Mar 20');
  await goBack(page);
  await openTab(page, 'Calendar');
  await expect(getDots(page, 'Mar 18')).toBeVisible();
  await expect(getDots(page, 'Mar 20')).toHaveCount(0);
  await expect
    .poll(async () => (await student.api('GET /alerts')).planned.map((alert) => alert.ringsAt))
    .toEqual(['2027-03-15T00:00:00.000Z', '2027-03-17T00:00:00.000Z', '2027-03-18T00:00:00.000Z']);
});

test('an own deadline can be changed, then cleared', async ({ page, phone, student, posts, savePost }) => {
  await savePost(posts.mentoring, { ownDeadlineAt: '2027-03-18T14:59:59.999Z' });
  await phone.launch(student);
  await getRowButton(page, posts.mentoring).click();

  await pressButton(page, 'Change my deadline');
  await expect(getDay(page, 'Mar 18')).toBeChecked();
  await pressButton(page, 'Next month');
  await chooseDeadline(page, 'Apr 2');
  await expect(getCard(page)).toContainText('Due Fri, Apr 2');

  await pressButton(page, 'Change my deadline');
  await pressButton(page, 'Clear my deadline');
  await expect(getCard(page)).toContainText('Due Sat, Mar 20');
  await expect.poll(() => student.api('GET /saved')).toMatchObject({ items: [{ ownDeadlineAt: null }] });
});

test('Applied stops the alerts and shows in Calendar', async ({ page, phone, student, posts, savePost }) => {
  await savePost(posts.mentoring);
  expect((await student.api('GET /alerts')).planned).toHaveLength(3);
  await phone.launch(student);
  await getRowButton(page, posts.mentoring).click();

  await page.getByRole('checkbox', { name: 'Applied' }).click();

  await expect.poll(() => student.api('GET /alerts')).toMatchObject({ planned: [] });
  await expectAccessible(page);
  await goBack(page);
  await openTab(page, 'Calendar');
  await expect(getDay(page, 'Mar 20')).toHaveAccessibleName('Sat, Mar 20, 1 deadline, 1 applied');
  await getDay(page, 'Mar 20').click();
  await expect(getRowButton(page, posts.mentoring)).toContainText('Applied');
});
