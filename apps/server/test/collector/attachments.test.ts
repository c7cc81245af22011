import { expect, test } from 'vitest';

import { MINUTE } from '../../src/collector/durations';
import { post, setUp } from './support/harness';

const sendFile = (response) => response.attachment('form.hwp').send(Buffer.from('form'));

test('an attachment that a plain request does not yield is marked as needing the original page', async () => {
  const files = ['open.hwp', 'cookie.hwp', 'referer.hwp', 'outage.hwp'];
  const t = await setUp({ 1: [post(1, 0, { files })] });
  t.site.misbehave(/artclView/, (response, _, usual) => response.cookie('session', 'yes').send(usual()));
  t.site.misbehave(/download/, sendFile);
  t.site.misbehave(/101\/download/, (response, { headers }) =>
    headers.cookie ? sendFile(response) : response.send('<script>alert("잘못된 접근입니다")</script>'),
  );
  t.site.misbehave(/102\/download/, (response, { headers }) =>
    headers.referer ? sendFile(response) : response.sendStatus(403),
  );
  const mend = t.site.misbehave(/103\/download/, (response) => response.sendStatus(500));
  const needingOriginal = async () =>
    (await t.row(1)).attachments.filter((file) => file.needsOriginal).map(({ name }) => name);

  await t.workDue();
  expect(await needingOriginal()).toEqual(['cookie.hwp', 'referer.hwp', 'outage.hwp']);

  mend();
  t.advance(MINUTE);
  await t.workDue();
  expect(await needingOriginal()).toEqual(['cookie.hwp', 'referer.hwp']);
  expect((await t.row(1)).edited).toBe(false);

  const probes = t.site.count(/download/);
  await t.reread(1);
  expect(t.site.count(/download/)).toBe(probes);
});
