import { compareNames, normalizeText } from '../../utils/text';

describe('normalizeText', () => {
  test.each([
    ['padding and case', '  MoNTy ', 'monty'],
    ['accents', 'Éclair Señor', 'eclair senor'],
    ['a typographic apostrophe', 'Children’s', "children's"],
  ])('removes differences of %s', (_, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('compareNames', () => {
  test.each([
    ['ignores case', ['apple', 'Banana', 'cherry']],
    ['ignores accents', ['Dune', 'Éclair', 'Fig']],
    ['orders numbers by value', ['BP-2', 'BP-10', 'BP-100']],
    ['orders each number in a name', ['C2-9', 'C2-10', 'C10-1']],
  ])('%s', (_, expected) => {
    expect([...expected].reverse().sort(compareNames)).toEqual(expected);
  });

  test('names that differ only in case are equal', () => {
    expect(compareNames('ember', 'EMBER')).toBe(0);
  });
});
