export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  review: 'Review',
  lastSynced: 'Last synced: {{time}}',

  synced: {
    title: 'Everything is synced',
    message: 'Your records are on this phone and in your account.',
  },
  syncing: { title: 'Syncing…', message: 'Your latest changes are on their way to your account.' },
  offline: {
    title: 'You are offline',
    message: 'Your records are safe on this phone, and will sync when you are back online.',
  },
  failed: {
    title: 'Could not sync',
    message:
      'Your records are safe on this phone. Saltline will keep trying to reach your account.',
  },
  rejected: {
    title_one: '{{count}} record needs your attention',
    title_other: '{{count}} records need your attention',
    message_one: 'Your account could not accept it, so it is only on this phone.',
    message_other: 'Your account could not accept them, so they are only on this phone.',
  },
  waiting_one: '{{count}} record waiting to sync',
  waiting_other: '{{count}} records waiting to sync',

  recordTypes: {
    profile: 'Profile',
    bpReading: 'Blood pressure',
    meal: 'Meal',
    weightEntry: 'Weight',
    stepDay: 'Steps',
    medication: 'Medication',
    medicationSchedule: 'Medication schedule',
    doseLog: 'Dose',
  },
  deletedRecord: 'Deleted on this phone',
  reasons: {
    clock:
      'Your phone’s clock was ahead when this was saved. Check its date and time, then try again.',
    futureTime:
      'Its time is in the future. Check your phone’s date and time, then correct the record, or discard it and enter it again.',
    date: 'Its date is not valid.',
    pressure: 'The pressure is out of range, or systolic does not exceed diastolic.',
    pulse: 'The pulse is out of range.',
    weight: 'The weight is out of range.',
    salt: 'The salt of a dish is out of range.',
    dose: 'The dose or its unit is not valid.',
    name: 'A name is too long, or has a character that cannot be stored.',
    note: 'The note is too long, or has a character that cannot be stored.',
    other: 'One of its values is not valid.',
  },
  fix: 'Fix',
  discard: {
    action: 'Discard',
    title: 'Discard this change?',
    confirm: 'Discard change',
    restoreMessage: 'The record goes back to the version in your account: {{record}}.',
    removeMessage: 'This record is only on this phone, so it will be lost: {{record}}.',
  },

  restore: {
    progress: 'Records received',
    loading: {
      title: 'Getting your records',
      message: 'Saltline is copying your account to this phone. This happens only once.',
    },
    offline: {
      title: 'You are offline',
      message: 'Connect to the internet to get your records. Saltline then continues by itself.',
    },
    failed: {
      title: 'Could not get your records',
      message: 'They are safe in your account. Check your connection and try again.',
    },
  },
} as const;
