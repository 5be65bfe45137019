export const weight = {
  title: 'Weight',
  add: 'Add weight',
  edit: 'Edit weight',
  saved: 'Weight saved',
  lastEntry: 'Last: {{weight}} · {{date}}',
  check: {
    title: 'Is {{weight}} right?',
    message: 'Your last weight was {{weight}}. Saltline uses kilograms, not pounds.',
    confirm: 'Yes, save it',
    cancel: 'Correct it',
  },
  latest: 'Latest',
  change: {
    lower: '{{amount}} less than on {{date}}',
    higher: '{{amount}} more than on {{date}}',
    equal: 'The same as on {{date}}',
  },
  emptyTitle: 'No weights yet',
  emptyMessage: 'Weigh yourself at the same time of day to see how your weight changes.',
} as const;
