import { profileFormSchema } from './profileForm';

const VALID_INPUT = {
  name: 'Test Patient',
  birthDate: '1958-06-15',
  sex: 'female',
  heightCm: '162',
  weightKg: '71.4',
  activityLevel: 'moderate',
  saltTargetG: '6',
  targetSystolic: '',
  targetDiastolic: '',
};

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:00:00Z') });
});

it('normalizes values as people type them', () => {
  const values = profileFormSchema.parse({
    ...VALID_INPUT,
    name: ' Test Patient ',
    heightCm: '１６２',
    weightKg: ' 70,4',
  });

  expect(values).toMatchObject({
    name: 'Test Patient',
    heightCm: 162,
    weightKg: 70.4,
    targetSystolic: null,
  });
});

it('accepts a user on their 18th birthday', () => {
  expect(profileFormSchema.safeParse({ ...VALID_INPUT, birthDate: '2009-01-09' }).success).toBe(
    true,
  );
});

it.each([
  ['name', '  ', 'Enter your name'],
  ['name', 'a'.repeat(101), 'Use at most 100 characters'],
  ['birthDate', null, 'Choose your date of birth'],
  ['birthDate', '2009-01-10', 'Your age must be between 18 and 120'],
  ['birthDate', '1906-01-09', 'Your age must be between 18 and 120'],
  ['sex', null, 'Choose one'],
  ['heightCm', '', 'Enter a number'],
  ['heightCm', '251', 'Height must be between 100 and 250\u00a0cm'],
  ['weightKg', '24,9', 'Weight must be between 25 and 350\u00a0kg'],
  ['weightKg', '7.0.4', 'Enter a number, such as 1.5'],
  ['activityLevel', null, 'Choose one'],
  ['saltTargetG', '2300', 'Daily salt target must be between 1 and 20\u00a0g'],
  ['targetSystolic', '130.5', 'Enter a whole number'],
])('refuses %s %j with a message on that field', (field, value, message) => {
  const { error } = profileFormSchema.safeParse({ ...VALID_INPUT, [field]: value });

  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

it('refuses a pressure target with one number', () => {
  const { error } = profileFormSchema.safeParse({ ...VALID_INPUT, targetSystolic: '130' });

  expect(error?.issues).toMatchObject([
    { path: ['targetDiastolic'], message: 'Enter both numbers, or neither' },
  ]);
});

it('refuses a pressure target whose systolic does not exceed its diastolic', () => {
  const { error } = profileFormSchema.safeParse({
    ...VALID_INPUT,
    targetSystolic: '80',
    targetDiastolic: '130',
  });

  expect(error?.issues).toMatchObject([{ message: 'Systolic must exceed diastolic' }]);
});
