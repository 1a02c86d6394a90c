import * as fc from 'fast-check';
import { refusalText } from '@/lib/numbers/number-messages';
import { withOppositeSign } from '@/lib/numbers/number-text';
import { parseNumberText } from '@/lib/numbers/parse-number';
import { english, readCases, translationIn } from './support';

const cases = readCases('numbers').map(([text, expected]) => [JSON.parse(`"${text}"`), expected]);

describe.each(['en', 'sk'])('in %s', (language) => {
  const read = (text) => {
    const reading = parseNumberText(text, language);
    return reading.ok ? reading.amount.toFixed() : 'refused';
  };

  test.each([
    ...cases,
    ['\u202d1,234.5\u202c', '1234.5'],
    ['\ufeff12,5\r\n', '12.5'],
    ['-$12.50', '-12.5'],
    ['€ -12,50', '-12.5'],
    ['− 1 234,50\u00a0€', '-1234.5'],
    ['1.234.567', '1234567'],
    ['1.234,-', '1234'],
    ['350,-- Kč'.normalize('NFD'), '350'],
    ['$24.90 / hod.', '24.9'],
    ['12,50\t€', '12.5'],
    ['1E+3', '1000'],
    ['0e999', '0'],
  ])('%j is read as %s', (text, expected) => {
    expect(read(text)).toBe(expected);
  });

  test.each([
    ['  ', 'empty'],
    ['19 %', 'percent'],
    ['2 1/2', 'fraction'],
    ['2½', 'fraction'],
    ['3,5 m²', 'unit'],
    ['5²', 'notANumber'],
    ['$5€', 'notANumber'],
    ['--5', 'notANumber'],
    ['12\t345', 'severalNumbers'],
    ['12\n345', 'severalNumbers'],
    ['8   240,50', 'severalNumbers'],
    ['\u202a15\u202c\u202a250\u202c', 'severalNumbers'],
    ['\u200e15 \u200e250', 'severalNumbers'],
    ['12 34', 'severalNumbers'],
    ['12,50 € 13,90 €', 'severalNumbers'],
    ['12;13', 'severalNumbers'],
    ['60x30', 'calculation'],
    ['12 + 8', 'calculation'],
    ['10-15', 'calculation'],
    ['3,5 m2', 'unit'],
    ['2,50 €/100 g', 'severalNumbers'],
    ['2.375,', 'separators'],
    ['35,50,-', 'separators'],
    ['1,23,456', 'separators'],
    ['1e-100', 'outOfRange'],
    ['1e-99999999999999999999', 'outOfRange'],
    ['1e99999999999999999999', 'outOfRange'],
    ['1234567890123456', 'tooManyDigits'],
    ['1'.repeat(65), 'tooLong'],
  ])('%j is refused as %s', (text, error) => {
    expect(parseNumberText(text, language)).toMatchObject({ ok: false, error });
  });

  test('any text is read with every digit that it has, or refused with a message', () => {
    const translation = translationIn(language);
    const numberLike = fc.string({
      unit: fc.constantFrom(...'0112345599.,, -−+€\u00a0'),
      maxLength: 9,
    });
    fc.assert(
      fc.property(fc.oneof(numberLike, fc.string({ unit: 'binary' })), (text) => {
        const reading = parseNumberText(text, language);
        const digits = (written) => written.replace(/\D/g, '').replace(/^0+/, '');
        if (reading.ok) expect(digits(reading.written)).toBe(digits(text));
        else expect(refusalText(reading, translation)).not.toMatch(/missing/);
      }),
      { numRuns: 3000 },
    );
  });
});

test.each([
  ['1,234', 'en', '1234'],
  ['-1.234 €', 'sk', '-1234'],
  ['$1,299', 'sk', '1299'],
  ['1.234 €', 'en', '1234'],
  ['1.234', 'en', undefined],
  ['1,234', 'sk', undefined],
  ['0,234', 'en', undefined],
  ['1234,567', 'en', undefined],
  ['1,23', 'en', undefined],
])('the other reading of %s in %s is %s', (text, language, expected) => {
  expect(parseNumberText(text, language).asThousands?.toFixed()).toBe(expected);
});

test.each([
  ['', '-'],
  ['5', '-5'],
  [' −5', '5'],
  ['+5', '-5'],
  ['€-5', '€5'],
  ['2e-5', '-2e-5'],
])('± turns %j into %j', (text, expected) => {
  expect(withOppositeSign(text)).toBe(expected);
});

test('the message for a percentage uses the number that was typed', () => {
  expect(refusalText(parseNumberText('23%', 'en'), english)).toBe(
    'Leave out the %: 23% could mean 23, 0.23 or 1.23',
  );
  expect(refusalText(parseNumberText('7,5 %', 'sk'), translationIn('sk'))).toContain(
    '7,5; 0,075 aj 1,075',
  );
});
