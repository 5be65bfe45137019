export const reminders = {
  channels: { doses: 'Dose reminders', measurements: 'Measuring reminders' },
  actions: { taken: 'Taken', skipped: 'Skip', snooze: 'Snooze 15 min' },
  titles: {
    dose: 'Time for your medicine',
    snoozedDose: 'Second reminder: your medicine',
    measurement: 'Time to measure',
    renewal: 'Open Saltline to keep your reminders',
  },
  bodies: {
    measurement: 'Sit quietly for 5 minutes, then take a reading.',
    renewal: 'A reminder is due now. No more will come until you open the app.',
  },
  medicineCount_one: '{{count}} medicine',
  medicineCount_other: '{{count}} medicines',

  problems: {
    disabled: {
      title: 'Reminders are off',
      message: 'Saltline will not tell you when a dose is due.',
      action: 'Turn on reminders',
    },
    undetermined: {
      title: 'Reminders need your permission',
      message: 'Allow notifications, so that Saltline can remind you.',
      action: 'Allow notifications',
    },
    denied: {
      title: 'Notifications are blocked',
      message: 'You get no reminders until you allow notifications in your phone’s settings.',
      action: 'Open settings',
    },
    failed: {
      title: 'Reminders could not be set',
      message: 'Some may not arrive. If this keeps happening, restart your phone.',
      action: 'Try again',
    },
  },
  exactAlarms: {
    title: 'Keep reminders on time',
    message:
      'Your phone may delay reminders by an hour or more unless you allow “Alarms & reminders” for Saltline.',
    setting: 'Alarms & reminders',
    settingHint: 'Allow this to keep reminders on time',
    dismiss: 'Dismiss',
  },

  settings: {
    enabled: 'Send reminders',
    enabledHint: 'For doses and measuring',
    drugNames: 'Show medicine names',
    drugNamesHint: 'Visible on the lock screen',
    measurement: { morning: 'Morning reading', evening: 'Evening reading' },
    measurementHint: 'A reminder to measure',
    time: 'Time',
    timeLabels: { morning: 'Morning measuring time', evening: 'Evening measuring time' },
    timeRange: 'Choose a time between {{start}} and {{end}}',
  },
} as const;
