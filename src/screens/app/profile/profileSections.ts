import { BodyFields } from './components/BodyFields';
import { PersonalFields } from './components/PersonalFields';
import { TargetFields } from './components/TargetFields';

/** The parts of the profile form: sections when editing, steps during setup. */
export const PROFILE_SECTIONS = [
  { name: 'personal', Fields: PersonalFields, fieldNames: ['name', 'birthDate', 'sex'] },
  { name: 'body', Fields: BodyFields, fieldNames: ['heightCm', 'weightKg', 'activityLevel'] },
  {
    name: 'targets',
    Fields: TargetFields,
    fieldNames: ['saltTargetG', 'targetSystolic', 'targetDiastolic'],
  },
] as const;
