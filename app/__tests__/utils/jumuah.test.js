import { firstMisfit } from '../../utils/jumuah';

const LONDON = { lat: 51.53, lng: -0.17, timezone: 'Europe/London', calcMethod: 'MWL' };

test.each([
  [null, '2027-01-11', null],
  ['13:15', '2027-01-11', null],
  ['12:30', '2027-01-11', { kind: 'early', date: '2027-04-02', time: expect.stringMatching(/^13:0/) }],
  ['14:00', '2027-06-01', { kind: 'late', date: '2027-11-05', time: '14:00' }],
])("Jumu'ah at %s in London, seen from %s", (dhuhr, today, misfit) => {
  expect(firstMisfit({ ...LONDON, friday: { dhuhr } }, today)).toEqual(misfit);
});
