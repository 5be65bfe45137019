export const onboarding = {
  slides: {
    trend: 'See your salt and blood pressure side by side',
    meal: 'Photograph a meal to estimate its salt',
    report: 'Keep up with doses and show your doctor',
  },
  slidePosition: 'Page {{position}} of {{count}}. Show next page',
  saltSample: '{{amount}} salt',
  doseSample: 'All taken',
  accept: 'I understand and accept',
  acceptRequired: 'Tick the box to continue',
  signIn: 'Sign in with email',
  signInFailed: 'Could not sign in. Check your connection and try again.',
  signInOffline: 'You are offline. Signing in needs a connection.',
  setup: {
    title: 'Set up your profile',
    changeAccount: 'Use another email address',
    step: 'Step {{position}} of {{count}}',
    personal: 'These details head the report for your doctor.',
    body: 'Your weight graph starts from here.',
    targets: 'You can change these at any time.',
  },
} as const;
