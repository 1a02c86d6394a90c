import { en } from '@/constants/strings/en';
import { sk } from '@/constants/strings/sk';
import { initialSettings } from '@/lib/settings';

const placeholders = (strings) =>
  Object.fromEntries(
    Object.entries(strings).flatMap(([group, texts]) =>
      Object.entries(texts).map(([name, text]) => [
        `${group}.${name}`,
        (text.other ?? text).match(/%\{\w+\}/g)?.sort() ?? [],
      ]),
    ),
  );

test('Slovak has every English string, with the same placeholders', () => {
  expect(placeholders(sk)).toEqual(placeholders(en));
});

test.each([
  ['sk', 'sk'],
  ['en', 'en'],
  ['cs', 'en'],
  [null, 'en'],
])('a device in %s starts the app in %s', (deviceLanguage, expected) => {
  expect(initialSettings(() => deviceLanguage).language).toBe(expected);
});
