import { parseNumberInput } from '../../../services/forms/numberInput';

test.each([
  ['28,5', 28.5],
  [' 28.5 ', 28.5],
  ['93,55', 93.55],
  ['0', 0],
  ['.5', 0.5],
  ['28.', 28],
  ['-5', -5],
  ['0.250', 0.25],
  ['1250', 1250],
])('"%s" is %s', (text, value) => {
  expect(parseNumberInput(text)).toEqual({ value, error: null });
});

test.each(['', '  '])('"%s" is blank', text => {
  expect(parseNumberInput(text)).toEqual({ value: null, error: null });
});

test.each(['12abc', '1e3', '0x10', '-', '.', '1.2.3', '2 8', 'Infinity'])(
  '"%s" is not a number',
  text => {
    expect(parseNumberInput(text).error).toEqual({
      key: 'validation.notANumber',
    });
  },
);

test.each([
  ['1,250', '1250'],
  ['1.250', '1250'],
  ['1 250', '1250'],
  ['12,500.5', '12500.5'],
  ['12.500,5', '12500,5'],
])('"%s" has a thousands separator; %s is suggested', (text, number) => {
  expect(parseNumberInput(text).error).toEqual({
    key: 'validation.thousandsSeparator',
    params: { number },
  });
});
