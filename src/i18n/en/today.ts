export const today = {
  calendar: 'Calendar',
  chooseDate: 'Choose a date',
  backToToday: 'Back to today',
  addMeal: 'Add meal',
  addReading: 'Add BP',
  addWeight: 'Add weight',
  salt: {
    title: 'Salt',
    target: ' / {{target}}',
    progress: 'Salt against your daily target',
    remaining: '{{amount}} left',
    excess: '{{amount}} over',
    mealCount_zero: 'No meals yet',
    mealCount_one: '{{count}} meal logged',
    mealCount_other: '{{count}} meals logged',
    potassium: 'Potassium',
  },
} as const;
