import { departuresAfterRestore } from '.';
import { NOT_SHARED, sharingOf, shownProvince, shownShareState } from '../diary';

const MADE_AT = '2025-01-15T09:00:00.000Z';
const MILLING = {
  id: 'm',
  date: '2024-11-10',
  olivesKg: '500',
  oilAmount: '80',
  oilUnit: 'kg',
  oilIs: 'all',
  yieldBasis: null,
  millSharePercent: null,
};
const record = (province, oilKg) => ({
  province,
  date: '2024-11-10',
  season: '2024/25',
  olivesKg: 500,
  oilKg,
});

const IN_BACKUP = {
  off: {},
  pending: { shareState: 'pending', shareProvince: 'IT-BA' },
  failed: { shareState: 'failed', shareProvince: 'IT-BA' },
  unconfirmed: {
    shareState: 'pending',
    shareProvince: 'IT-BA',
    unconfirmedShare: record('IT-BA', 70),
  },
  sent: { shareState: 'sent', shareProvince: 'IT-BA', shareRemoteId: 'r' },
};
const LEFT = { id: 'm', shareProvince: 'IT-LE', shareRemoteId: null };
const ON_PHONE = {
  nothing: {},
  'that it never left': { backupsMade: [MADE_AT] },
  'only other backups': { backupsMade: ['2025-01-15T08:00:00.000Z'] },
  unconfirmed: { departures: [{ ...LEFT, unconfirmedShare: record('IT-LE', 60) }] },
  sent: { departures: [{ ...LEFT, unconfirmedShare: null }] },
};

function after(backup, onPhone) {
  const known = departuresAfterRestore(
    { createdAt: MADE_AT, millings: [], departures: [], ...backup },
    { departures: [], backupsMade: [], ...ON_PHONE[onPhone] },
  );
  const sharing = sharingOf(known.get('m'));
  expect(sharing.shareState).not.toBe('pending');
  return [shownShareState(sharing), shownProvince(sharing), sharing.unconfirmedShare?.oilKg];
}

test.each([
  ['off', 'nothing', ['off', null]],
  ['off', 'unconfirmed', ['unconfirmed', 'IT-LE', 60]],
  ['off', 'sent', ['sent', 'IT-LE']],
  ['pending', 'nothing', ['unconfirmed', 'IT-BA', 80]],
  ['pending', 'only other backups', ['unconfirmed', 'IT-BA', 80]],
  ['pending', 'that it never left', ['off', null]],
  ['pending', 'unconfirmed', ['unconfirmed', 'IT-LE', 60]],
  ['pending', 'sent', ['sent', 'IT-LE']],
  ['failed', 'nothing', ['unconfirmed', 'IT-BA', 80]],
  ['failed', 'that it never left', ['off', null]],
  ['unconfirmed', 'nothing', ['unconfirmed', 'IT-BA', 70]],
  ['unconfirmed', 'that it never left', ['unconfirmed', 'IT-BA', 70]],
  ['unconfirmed', 'sent', ['sent', 'IT-LE']],
  ['sent', 'nothing', ['sent', 'IT-BA']],
  ['sent', 'unconfirmed', ['sent', 'IT-BA']],
])(
  '%s in the backup, where the phone knows %s: %j',
  (inBackup, onPhone, [state, province, oilKg]) => {
    const millings = [{ ...MILLING, ...NOT_SHARED, ...IN_BACKUP[inBackup] }];
    expect(after({ millings }, onPhone)).toEqual([state, province, oilKg]);
  },
);

test('what has left is kept for a milling that the backup lacks, whichever side knows', () => {
  expect(after({}, 'sent')).toEqual(['sent', 'IT-LE', undefined]);
  expect(after(ON_PHONE.unconfirmed, 'nothing')).toEqual(['unconfirmed', 'IT-LE', 60]);
});
