export const health = {
  title: 'Health data',
  platforms: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  monitor: 'Your monitor',
  statuses: {
    disconnected: {
      label: 'Not connected',
      title: 'Get readings without typing',
      message: 'Import your blood pressure, pulse, weight and steps from {{platform}}.',
    },
    connected: {
      label: 'Connected',
      title: 'Connected to {{platform}}',
      message: 'New readings, weights and steps arrive each time you open Saltline.',
    },
    partlyGranted: {
      label: 'Partly allowed',
      title: 'Some data is not allowed',
      message: 'You can allow the rest at any time. {{permissionHint}}',
    },
    denied: {
      label: 'Not allowed',
      title: 'No permission for {{platform}}',
      message: '{{permissionHint}} Until you allow it, you can type or say your readings.',
    },
    noData: {
      label: 'No data found',
      title: 'No data from {{platform}}',
      message:
        'Either it has no records yet, or Saltline is not allowed to read them. {{permissionHint}} You can still type or say your readings.',
    },
    failed: {
      label: 'Import did not finish',
      title: 'The health import did not finish',
      message: 'Saltline could not read everything from {{platform}}. Your records are safe.',
    },
    notInstalled: {
      label: 'Not installed',
      title: '{{platform}} is not installed',
      message:
        'This free app from Google passes your readings and steps to Saltline. It needs Android 9 or later.',
    },
    updateRequired: {
      label: 'Install or update needed',
      title: 'Install or update {{platform}}',
      message: 'Saltline needs its latest version. Get it from Google Play, then come back here.',
    },
    unsupported: {
      label: 'Not available',
      title: '{{platform}} is not available',
      message: 'This device cannot share health data. You can still type or say your readings.',
    },
  },
  actions: {
    connect: 'Connect health data',
    promptAgain: 'Ask me again',
    import: 'Import now',
    retry: 'Try again',
    openSettings: 'Open {{platform}}',
    openStore: 'Open Google Play',
  },
  importing: 'Importing…',
  openFailed: 'Could not open {{platform}}. Try again.',
  permissions: {
    title: 'Change permissions',
    appleHealth: 'In Apple Health, tap your picture, then Apps, then Saltline.',
    healthConnect: 'In Health Connect, tap App permissions, then Saltline.',
    granted: 'Allowed',
    denied: 'Not allowed',
    unknown: 'No data',
  },
  dataTypes: {
    title: 'What Saltline reads',
    bloodPressure: { name: 'Blood pressure', purpose: 'For your notebook, graphs and report' },
    heartRate: { name: 'Heart rate', purpose: 'Only for the pulse of each reading' },
    weight: { name: 'Weight', purpose: 'For your weight graph and report' },
    steps: { name: 'Steps', purpose: 'To show how active each day was' },
  },
  partnerApp: {
    title: 'Using a connected monitor?',
    message: 'In your monitor’s own app, turn on sharing with {{platform}}.',
  },
  privacy:
    'Saltline never changes anything in {{platform}}. What it imports is saved in your Saltline account, like the records you type, and is not used for advertising.',
  lastChecked: 'Last checked: {{time}}',
  lastImport: {
    title: 'Last import',
    readings_one: 'reading',
    readings_other: 'readings',
    weights_one: 'weight',
    weights_other: 'weights',
    stepDays_one: 'day of steps',
    stepDays_other: 'days of steps',
  },
  result: {
    imported: 'Imported {{items}}',
    nothingNew: 'Nothing new in {{platform}}',
    readings_one: '{{amount}} reading',
    readings_other: '{{amount}} readings',
    weights_one: '{{amount}} weight',
    weights_other: '{{amount}} weights',
    stepDays_one: '{{amount}} day of steps',
    stepDays_other: '{{amount}} days of steps',
    deleted_one: 'Removed {{amount}} record that was deleted in {{platform}}',
    deleted_other: 'Removed {{amount}} records that were deleted in {{platform}}',
    skipped_one: 'Skipped {{amount}} record that was out of range',
    skipped_other: 'Skipped {{amount}} records that were out of range',
  },
  disconnect: {
    action: 'Stop importing',
    title: 'Stop importing?',
    message: 'What was imported stays in Saltline. You can connect again at any time.',
  },
} as const;
