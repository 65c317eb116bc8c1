import { expect, it } from 'vitest';

import { listExpiringLicenses } from './license-expiry';

it.each([
  [null, []],
  ['2027-04-01', []],
  ['2027-03-31', [30]],
  ['2027-03-01', [0]],
  ['2027-02-28', [-1]],
])(
  'on 2027-03-01, a license valid until %s has %j days left to warn about',
  (expiryDate, expectedDayCounts) => {
    for (const field of ['licenseExpiryDate', 'environmentalLicenseExpiryDate']) {
      const company = {
        licenseExpiryDate: null,
        environmentalLicenseExpiryDate: null,
        [field]: expiryDate,
      };

      expect(listExpiringLicenses(company, '2027-03-01')).toEqual(
        expectedDayCounts.map((remainingDayCount) => ({ field, expiryDate, remainingDayCount })),
      );
    }
  },
);
