import { expect, test as base } from '../support';
import type { createTestCampus } from '../support/testCampus';

type Publish = Awaited<ReturnType<ReturnType<typeof createTestCampus>['addBoard']>>['publish'];

export const test = base.extend<{
  /** Publishes an announcement on a followed board and taps its row. */
  openDetail: Publish;
  /** The URLs that the app has asked the system to open. */
  externalUrls: string[];
}>({
  openDetail: ({ campus, addStudent, phone, page }, use) =>
    use(async (draft) => {
      const board = await campus.addBoard({ name: '장학', nameEn: 'Scholarships', posts: [draft] });
      await phone.launch(await addStudent({ follows: [board] }));
      await page.getByText(draft.title).click();
      await expect(page.getByRole('heading', { name: draft.title })).toBeVisible();
      return board.posts[0];
    }),
  externalUrls: async ({ page }, use) => {
    const urls: string[] = [];
    await page.exposeFunction('recordExternalUrl', (url: string) => urls.push(url));
    await page.addInitScript('window.open = (url) => void recordExternalUrl(url)');
    await use(urls);
  },
});
