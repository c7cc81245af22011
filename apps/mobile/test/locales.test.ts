import { namespaces } from '../src/app/locales/namespaces';

const keysOf = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [path + key] : keysOf(value, `${path}${key}.`),
  );

test.each(Object.entries(namespaces))('%s has every string in both languages', (_, { ko, en }) => {
  // Korean has no singular form.
  const withoutSingular = (strings) =>
    keysOf(strings)
      .filter((key) => !key.endsWith('_one'))
      .sort();
  expect(withoutSingular(ko)).toEqual(withoutSingular(en));
});
