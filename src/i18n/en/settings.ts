export const settings = {
  sections: { reminders: 'Expiry reminders', general: 'General', data: 'Your data' },
  reminders: {
    leadTime: 'Remind me before film expires',
    explanation: 'One notification for each expiry month, at 09:00.',
    blocked:
      'Notifications are off, so reminders cannot reach you. Expiry badges still show in the Film list.',
    askable: 'Allow notifications to get a reminder before your film expires.',
    allow: 'Allow notifications',
  },
  currency: {
    title: 'Currency',
    common: 'Common symbols',
    custom: 'Or type a symbol',
    customHint: 'Up to 5 characters. Amounts are not converted.',
    confirmTitle: 'Show prices in {{currency}}?',
    confirmMessage: 'Amounts are not converted: {{before}} becomes {{after}}.',
    confirm: 'Change symbol',
  },
  language: 'Language',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  importSpreadsheet: 'Import a spreadsheet',
  exportRolls: 'Export rolls as CSV',
  exportGear: 'Export gear as CSV',
  deleteAll: {
    title: 'Delete all data',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'You have {{records}}.\n\nEvery record and reminder is deleted for good. Your settings stay.',
    exportFirst: 'Export a backup first',
    confirm: 'Delete everything',
    done: 'All data deleted',
    nothingToDelete: 'There is nothing to delete.',
    failed: 'Could not delete. Nothing was changed. Please try again.',
  },
  about: {
    title: 'About',
    tagline: 'Your film and cameras, kept in order.',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    offline: {
      title: 'Nothing is collected or uploaded',
      message: 'Silvershelf has no account, advertising or analytics. Everything works offline.',
    },
    photos: {
      title: 'Photos are read on this phone',
      message:
        'Pictures taken for metering and recognition are deleted after use. The app sees only the photos that you pick.',
    },
    backups: {
      title: 'You decide where copies go',
      message:
        'On Android, cloud backup is off. On iPhone, your own iCloud or computer backup includes your records.',
    },
    fonts: 'Font licenses',
    trademarks:
      'Brand and product names belong to their owners. Silvershelf is not affiliated with any of them, and its covers are original artwork.',
  },
};
