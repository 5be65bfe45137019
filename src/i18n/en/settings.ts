export const settings = {
  sections: {
    reminders: 'Reminders',
    health: 'Health data',
    appearance: 'Appearance',
    data: 'Your records',
    about: 'About',
    account: 'Account',
  },
  profile: { title: 'Profile and targets', description: 'Daily salt target {{target}}' },
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  themeHint: 'Automatic follows your phone’s setting.',
  version: 'Version',

  export: {
    title: 'Export my records',
    description: 'Spreadsheet files in one zip, without photos',
    preparing: 'Preparing your file…',
    failed: 'Could not export. Check that your phone has free space, then try again.',
    yes: 'yes',
    no: 'no',
    columns: {
      date: 'Date',
      time: 'Time',
      utcOffset: 'Time zone',
      systolic: 'Systolic (mmHg)',
      diastolic: 'Diastolic (mmHg)',
      pulse: 'Pulse (per minute)',
      irregularPulse: 'Irregular pulse',
      arm: 'Arm',
      note: 'Note',
      source: 'Source',
      sourceName: 'Source app',
      hidden: 'Hidden',
      weightKg: 'Weight (kg)',
      steps: 'Steps',
      slot: 'Meal',
      dishes: 'Dishes',
      name: 'Name',
      portion: 'Portion',
      portionScale: 'Portions eaten',
      grams: 'Amount (g)',
      saltG: 'Salt (g)',
      potassiumMg: 'Potassium (mg)',
      energyKcal: 'Energy (kcal)',
      proteinG: 'Protein (g)',
      fatG: 'Fat (g)',
      carbG: 'Carbohydrate (g)',
      medication: 'Medication',
      brandName: 'Brand',
      drugCode: 'RxNorm code',
      effectiveDate: 'Applies from',
      startDate: 'First dose',
      stopped: 'Stopped',
      dose: 'Dose',
      unit: 'Unit',
      frequency: 'Frequency',
      timings: 'Times',
      timing: 'Timing',
      reminderTime: 'Due at',
      state: 'Status',
      loggedAt: 'Logged at',
      birthDate: 'Date of birth',
      sex: 'Sex',
      heightCm: 'Height (cm)',
      activityLevel: 'Activity level',
      saltTargetG: 'Daily salt target (g)',
      targetSystolic: 'Systolic target (mmHg)',
      targetDiastolic: 'Diastolic target (mmHg)',
    },
  },

  privacy: {
    title: 'Privacy and disclaimer',
    disclaimerTitle: 'Not medical advice',
    records: {
      title: 'Your records',
      message:
        'Your records are encrypted on this phone and copied to your account, so that a new phone can get them back. Saltline shows no advertising.',
    },
    photos: {
      title: 'Meal photos',
      message:
        'A photo is stored in your account and shown to an AI model, which names the dishes. Its location and camera details are removed first. Deleting a meal deletes its photo.',
    },
    health: {
      title: 'Health data',
      message:
        'If you connect health data, Saltline reads blood pressure, heart rate, weight and steps, and keeps them with your other records. It changes nothing in your health app.',
    },
    voice: {
      title: 'Voice entry',
      message:
        'Your phone’s speech service turns what you say into numbers, and may send the sound to its maker. Saltline keeps no recording.',
    },
    crashReports: {
      title: 'Crash reports',
      message:
        'If the app fails, a technical report can go to Firebase Crashlytics, a Google service. It holds no health values, names or email addresses.',
    },
    deletion: {
      title: 'Leaving',
      message:
        'Signing out erases your records from this phone. Deleting your account erases them, and your photos, from the account too.',
    },
  },

  credits: {
    title: 'Data sources',
    drugs: {
      title: 'Medicines',
      message:
        'Medicine names come from RxTerms, by the U.S. National Library of Medicine (NLM), National Institutes of Health. NLM is not responsible for Saltline and does not endorse or recommend it or any other product.',
    },
    foods: {
      title: 'Foods',
      message:
        'Nutrient values come from the Food and Nutrient Database for Dietary Studies, by the Agricultural Research Service of the U.S. Department of Agriculture (USDA).',
    },
  },

  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Yes, sign out',
    confirmLoss: 'Sign out anyway',
  },
  removeData: {
    action: 'Remove my data from this phone',
    title: 'Remove your data from this phone?',
    confirm: 'Remove my data',
  },
  erasure: {
    message:
      'Your records and reminders will be erased from this phone. Everything in your account comes back when you sign in.',
    loss: 'You will lose what has not reached your account yet:',
    records_one: '• {{count}} unsynced record',
    records_other: '• {{count}} unsynced records',
    meals_one: '• {{count}} unsaved meal or meal photo',
    meals_other: '• {{count}} unsaved meals or meal photos',
    unknownLoss: 'Anything that has not reached your account yet will be lost.',
  },
  expiredSession: {
    title: 'Please sign in again',
    message:
      'You were signed out. Your records are still on this phone: sign in as {{email}} to see them.',
  },

  deleteAccount: {
    title: 'Delete account',
    heading: 'This erases everything',
    message: 'The account {{email}} will be deleted at once, with your profile and these records.',
    counts: {
      bpReading: 'Blood pressure readings',
      meal: 'Meals and their photos',
      medication: 'Medications and doses',
      weightEntry: 'Weight entries',
      stepDay: 'Days of steps',
    },
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'All your records and meal photos will be erased. This cannot be undone.',
    confirm: 'Delete everything',
    offline: 'You are offline. Deleting your account needs a connection.',
    failed: 'Could not delete your account. Check your connection and try again.',
    deleted: 'Your account has been deleted',
  },

  failures: {
    unreadableStorage: {
      title: 'Could not open your records',
      message:
        'Nothing has been erased. Unlock your phone, check that it has free space, then try again.',
    },
    newerStorage: {
      title: 'Update Saltline',
      message:
        'A newer version of the app saved your records. Nothing has been erased. Install the update to open them.',
    },
    renderError: {
      title: 'Something went wrong',
      message: 'This screen could not be shown. Your saved records are not affected.',
    },
  },
} as const;
