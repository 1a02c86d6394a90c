import * as fc from 'fast-check';

const KEY_WORDS = [
  ...'0123456789.+-*/=%',
  ...'C BACK HOLD SIGN SQRT SQR SQR SQR PI MEM VAT ROOM 999999999999999 0.000000000000001'.split(
    ' ',
  ),
];

export const keySequence = fc.array(fc.constantFrom(...KEY_WORDS), {
  minLength: 20,
  maxLength: 80,
});
