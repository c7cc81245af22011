import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';

import type { Asset } from '../campus';
import { resolveFontPath } from '../drawing/lettering';

const renderPdf = async (title: string, rows: string[][]): Promise<Asset> => {
  const document = new PdfDocument({ size: 'A4', font: resolveFontPath('Regular'), info: { Title: title } });
  document.fontSize(24).text(title, { align: 'center' }).moveDown();
  document.fontSize(12).table({ data: rows, columnStyles: [150, '*'], defaultStyle: { padding: 12 } });
  document.moveDown().text('샘플 캠퍼스의 예시 문서입니다. A sample document.').end();
  return { bytes: await buffer(document), contentType: 'application/pdf' };
};

export const documentRenderers: Record<string, () => Promise<Asset>> = {
  'form.pdf': () =>
    renderPdf(
      '신청서',
      ['이름 Name', '소속 Department', '연락처 Contact', '신청 사유 Reason'].map((label) => [label, '']),
    ),
  'guide.pdf': () =>
    renderPdf('안내문', [
      ['대상 For', '재학생 및 휴학생'],
      ['일정 Dates', '게시글 본문 참고'],
      ['문의 Contact', '02-000-0000, help@example.com'],
    ]),
};
