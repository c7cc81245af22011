import manifest from '../package.json';
import { collectLicences } from '../scripts/collectLicences';
import licences from '../src/app/screens/LicencesScreen/licences.json';

test('the licence list is current (`npm run licences -w @kkachi/mobile` writes it)', () => {
  expect(licences).toEqual(collectLicences());
});

test('every library that the app depends on, and its typeface, has a licence text', () => {
  const libraries = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@kkachi/'));
  const namesWithText = licences.works
    .filter(({ licence, text }) => licence && text.length > 1)
    .map(({ name }) => name);
  expect(namesWithText).toEqual(expect.arrayContaining([...libraries, 'Pretendard']));
  expect(licences.paragraphs.join()).not.toContain('<copyright holders>');
});
