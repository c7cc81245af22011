import { describe, expect, it } from 'vitest';

import { createEngine } from '../../src/collector/engines/createEngine';
import { UnreadablePage } from '../../src/collector/engines/engine';
import { readWithinLimits } from '../../src/collector/engines/readWithinLimits';
import { htmlPage, k2web, postWith, rssFeed, served, SITE } from './pages';

const rss = createEngine({ engine: 'rss', sourceUrl: SITE });
const pyxis = createEngine({ engine: 'pyxis', sourceUrl: SITE });

describe('an outsized page', () => {
  it('is read whole at 5 MB', () => {
    const line = `<p><span style="${'letter-spacing: 0pt; '.repeat(22)}">안내 202112345</span></p>`;
    expect(postWith({ body: line.repeat(10_000) }).body).toBe('안내 2021*****\n'.repeat(10_000).trim());
  });

  it('keeps a pasted image of 5 MB', () => {
    const image = `data:image/png;base64,${'A'.repeat(5_000_000)}`;
    expect(postWith({ body: `<img src="${image}">` }).posterUrls[0]).toHaveLength(image.length);
  });

  it('is read through hundreds of unclosed elements', () => {
    expect(postWith({ body: '<span>가'.repeat(900) }).body).toBe('가'.repeat(900));
  });

  it.each(['<div>', '<b>', '<table><tr><td>'])('is refused when %s nests without end', (tag) => {
    const content = tag.repeat(2000);
    expect(() => postWith({ body: content })).toThrow(/nested over/);
    expect(() =>
      pyxis.readDetail(
        served(JSON.stringify({ success: true, data: { title: '휴관', dateCreated: '2026-02-10', content } })),
      ),
    ).toThrow(/nested over/);
  });

  it.each([
    ['tags', '<!>가'.repeat(100_000)],
    ['elements', '<br>'.repeat(40_000)],
    ['attributes', '<br a b c d e f g h i j>'.repeat(20_000)],
    ['bytes of attribute values', `<p><b title="${'x'.repeat(10_000)}"></p>${'<p>가</p>'.repeat(1000)}`],
    ['characters of text', `<p>${'x'.repeat(100_000)}</p>`.repeat(20)],
    ['characters between two tags', 'x'.repeat(2_000_000)],
    ['lines of text', `<pre>${'\n'.repeat(200_000)}</pre>`],
    ['levels of nested lists', '<ul><li>'.repeat(100)],
  ])('is refused for too many %s', (unit, body) => {
    expect(() => postWith({ body })).toThrow(new RegExp(`^The page holds over \\d+ ${unit}\\.$`));
  });

  it('is refused when its base address would make every link huge', () => {
    const html = htmlPage('', `<base href="/${'x'.repeat(10_000)}/">`);
    expect(() => k2web.readDetail(served(html))).toThrow('characters in its base address');
  });

  it('is refused when it is a feed with too many tags', () => {
    expect(() => rss.readList(served(rssFeed(['<a/>'.repeat(100_000)])))).toThrow(/holds over \d+ tags/);
  });

  it('is refused when it is JSON with too many values', () => {
    const json = JSON.stringify({ success: true, data: { list: Array(200_000).fill({}) } });
    expect(() => pyxis.readList(served(json))).toThrow(/holds over \d+ JSON values/);
  });

  it('is given up when reading it does not end, or overflows the stack', () => {
    const spin = () => {
      for (;;);
    };
    const recurse = (): number => recurse() + 1;
    expect(() => readWithinLimits(spin, 20)).toThrow(UnreadablePage);
    expect(() => readWithinLimits(recurse)).toThrow(UnreadablePage);
  });
});
