export default {
  title: 'Account',
  menu: 'Account menu',
  name: 'Your name',
  nameHint: 'Shown to your team and printed on new documents.',
  editName: 'Edit name',
  preferences: 'On this device',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  version: 'Suindara {{version}}',
  signOut: 'Sign out',
  signOutWarning: {
    title: 'Sign out and lose unsent work?',
    message_zero:
      'This device may hold changes that were never sent. Signing out erases them for good.',
    message_one:
      '{{count}} change exists only on this device. Signing out erases it for good. To keep it, sync first.',
    message_other:
      '{{count, number}} changes exist only on this device. Signing out erases them for good. To keep them, sync first.',
    confirm: 'Erase and sign out',
  },
  deletion: {
    title: 'Delete account',
    erasedTitle: 'Your personal data is erased',
    erased:
      'Your e-mail address and your name leave the server, and you are signed out on every device.',
    keptTitle: 'Issued documents stay',
    kept: 'Orders and certificates belong to the company and keep the names printed on them.',
    unsentWork_one: '{{count}} change on this device has not been sent and would be lost.',
    unsentWork_other:
      '{{count, number}} changes on this device have not been sent and would be lost.',
    lastAdminTitle: 'You are the only administrator',
    lastAdmin: 'Hand the company over to someone, or delete it with your account.',
    handOver: 'Hand over the company',
    handOverHint: 'Make another member an administrator',
    export: 'Download the full export',
    exportHint: 'One ZIP file with every record, photo and signature',
    acknowledge: 'Also delete {{name}}',
    acknowledgeHint:
      'Clients, orders and documents are erased for the whole team, and printed certificates can no longer be verified. Cancel any subscription in the store yourself.',
    acknowledgeFirst: 'Hand over the company or agree to delete it.',
    submit: 'Delete my account',
    submitWithCompany: 'Delete account and company',
    confirmTitle: 'Delete your account?',
    confirmCompanyTitle: 'Delete {{name}} and your account?',
    confirmMessage: 'The account {{email}} is erased at once. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
  privacy: {
    user: {
      title: 'About you',
      text: 'The server stores your e-mail address, your name, your role and your sessions. There is no password.',
    },
    company: {
      title: 'About the company’s work',
      text: 'It also stores what the team records: clients and their contacts, addresses, orders, products, photos and signatures.',
    },
    device: {
      title: 'On this device',
      text: 'A copy of what your role can see stays here, so that the app works offline. Signing out erases it.',
    },
    access: {
      title: 'Who sees it',
      text: 'Administrators and attendants see every order; technicians see only their own. Anyone who has a document’s QR code sees the company, the client’s name, the date, the services and the warranty.',
    },
    tracking: {
      title: 'No tracking',
      text: 'Suindara has no advertising or analytics and does not read your location. The camera and the gallery open only when you ask.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Under Account, “Delete account” erases your personal data. Documents already issued stay with the company.',
    },
  },
};
