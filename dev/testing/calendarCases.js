import fc from 'fast-check';

/** Zones with extreme offsets, a half-hour clock change, and a clock change at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/Chicago',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Times shortly before clock changes in those zones, month ends, a leap day and a year end. */
export const timeArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2027-03-14',
      '2027-03-28',
      '2027-04-04',
      '2027-09-05',
      '2027-10-31',
      '2027-12-31',
      '2028-02-29',
    ),
    fc.nat(240),
  )
  .map(([date, hourCount]) => Date.parse(date) - hourCount * 3_600_000);
