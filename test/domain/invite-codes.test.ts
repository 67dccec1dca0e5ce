import {
  extractInviteCode,
  formatInviteCode,
  getInviteLink,
  normalizeInviteCode,
} from '@/domain/invite-codes';

test.each(['k7qm4xpd', 'K7QM-4XPD', ' K7QM 4XPD\n', '\u200eK7QM–4XPD\u200b'])(
  '%j is normalized to its code',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('K7QM4XPD');
  },
);

test('a code is shown in two groups', () => {
  expect(formatInviteCode('K7QM4XPD')).toBe('K7QM 4XPD');
});

test('the code is extracted from a pasted invitation', () => {
  expect(extractInviteCode(`Open ${getInviteLink('K7QM4XPD')}, see you there`)).toBe('K7QM4XPD');
});

test('text without a link is left as typed', () => {
  expect(extractInviteCode('k7qm 4')).toBe('k7qm 4');
});
