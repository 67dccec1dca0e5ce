import { findCode, normalizeCode } from '@/schemas/sign-in';

describe('findCode', () => {
  it.each(['482913', ' 482 913\n', '482-913', 'Valid for 10 minutes: 482913.'])(
    'finds the code in %j',
    (text) => expect(findCode(text)).toBe('482913'),
  );

  it.each(['', '48291', '4829131', 'no digits'])('finds none in %j', (text) =>
    expect(findCode(text)).toBeNull(),
  );
});

describe('normalizeCode', () => {
  it('keeps the digits of a partial code', () => expect(normalizeCode('4a8 ')).toBe('48'));

  it('drops digits past the sixth', () => expect(normalizeCode('4829137')).toBe('482913'));
});
