export default {
  title: 'Subscription',
  statuses: {
    trial_one: 'Free trial: {{count}} day left',
    trial_other: 'Free trial: {{count}} days left',
    active: 'Active',
    expired: 'Expired',
  },
  dates: {
    trial: 'Ends on {{date}}',
    active: 'Paid until {{date}}',
    expired: 'Ended on {{date}}',
  },
  hints: {
    trial: 'After the trial, the company is read-only until you subscribe. Nothing is deleted.',
    active:
      'Everyone in the company has full access. Renewal and cancellation are managed in the store.',
    expired: 'Everyone can still view, share and export. Subscribe to create and edit again.',
  },
  benefitsTitle: 'One subscription covers',
  benefits: {
    team: {
      title: 'The whole team',
      text: 'Every administrator, attendant and technician',
    },
    documents: {
      title: 'Every order and certificate',
      text: 'With photos, signatures and a verification code',
    },
    devices: {
      title: 'Field and office',
      text: 'Phones and computers, with or without internet',
    },
  },
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  activated: 'The subscription is active for the whole team',
  notActivated: {
    purchase: 'No payment has been confirmed yet. If you paid, use “Restore purchase” later.',
    restore: 'No active subscription was found',
  },
  checkFailed: 'This is the last known status',
};
