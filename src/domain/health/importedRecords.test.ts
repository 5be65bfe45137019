import { buildPressureSample, buildWeightSample } from '@test/support/fakeHealthSource';
import { setTimeZone } from '@test/support/timeZone';
import {
  buildImportedReading,
  buildImportedStepDay,
  buildImportedWeightEntry,
  getStepImportRange,
} from './importedRecords';

const NOW = new Date('2027-01-08T09:00:00Z');
const measuredAt = new Date('2027-01-08T07:00:00Z');

describe('buildImportedReading', () => {
  it('converts a sample to a reading with whole pressures and no pulse', () => {
    const sample = buildPressureSample({
      externalId: 'A1',
      measuredAt,
      systolic: 127.6,
      diastolic: 79.2,
    });

    expect(buildImportedReading(sample, null, NOW)).toEqual({
      id: 'health_A1',
      measuredAt: '2027-01-08T07:00:00.000Z',
      utcOffsetMinutes: 0,
      systolic: 128,
      diastolic: 79,
      pulse: null,
      irregularPulse: null,
      arm: null,
      note: null,
      source: 'health',
      sourceName: 'Home monitor',
      externalId: 'A1',
      hidden: false,
    });
  });

  it.each([
    ['systolic above 260', { systolic: 261 }],
    ['diastolic below 30', { diastolic: 29 }],
    ['systolic equal to diastolic', { systolic: 90, diastolic: 90 }],
    ['a missing pressure', { diastolic: NaN }],
    ['a time more than 12 hours ahead', { measuredAt: new Date('2027-01-08T21:01:00Z') }],
    ['a time at the epoch', { measuredAt: new Date(0) }],
    ['an invalid time', { measuredAt: new Date(NaN) }],
    ['an external id that cannot be part of a record id', { externalId: 'a/b' }],
  ])('returns null for %s', (_description, overrides) => {
    const sample = buildPressureSample({ measuredAt, ...overrides });

    expect(buildImportedReading(sample, null, NOW)).toBeNull();
  });

  it('accepts a sample from a monitor whose clock is an hour ahead', () => {
    const sample = buildPressureSample({ measuredAt: new Date('2027-01-08T10:00:00Z') });

    expect(buildImportedReading(sample, null, NOW)?.measuredAt).toBe('2027-01-08T10:00:00.000Z');
  });

  it("prefers the sample's offset to the phone's", () => {
    const sample = buildPressureSample({ measuredAt, utcOffsetMinutes: 540 });

    expect(buildImportedReading(sample, null, NOW)?.utcOffsetMinutes).toBe(540);
  });

  it("uses the phone's offset at the time of measurement when the sample has none", () => {
    setTimeZone('Europe/Berlin');
    const sample = buildPressureSample({ measuredAt: new Date('2026-07-01T07:00:00Z') });

    expect(buildImportedReading(sample, null, NOW)?.utcOffsetMinutes).toBe(120);
  });

  it('keeps the stored offset when the sample is read again in another time zone', () => {
    const sample = buildPressureSample({ measuredAt });
    const stored = buildImportedReading(sample, null, NOW);
    setTimeZone('Pacific/Auckland');

    expect(buildImportedReading(sample, stored, NOW)?.utcOffsetMinutes).toBe(0);
  });

  it.each([
    ['a blank source name as null', ' ', null],
    ['a long source name cut to 200 characters', 'x'.repeat(201), 'x'.repeat(200)],
  ])('stores %s', (_description, sourceName, expected) => {
    const sample = buildPressureSample({ measuredAt, sourceName });

    expect(buildImportedReading(sample, null, NOW)?.sourceName).toBe(expected);
  });
});

describe('buildImportedWeightEntry', () => {
  it('rounds a weight converted from pounds to 0.1 kg', () => {
    const sample = buildWeightSample({ measuredAt, kg: 70.76040972 });

    expect(buildImportedWeightEntry(sample, null, NOW)?.kg).toBe(70.8);
  });

  it('returns null for a weight below 25 kg', () => {
    const sample = buildWeightSample({ measuredAt, kg: 4.2 });

    expect(buildImportedWeightEntry(sample, null, NOW)).toBeNull();
  });
});

describe('buildImportedStepDay', () => {
  it('rounds a fractional total', () => {
    expect(buildImportedStepDay({ date: '2027-01-08', steps: 7999.6 })?.steps).toBe(8000);
  });
});

describe('getStepImportRange', () => {
  it.each([
    ['365 days on the first import', null, '2026-01-09'],
    ['from 14 days before the last import', '2027-01-05', '2026-12-22'],
    ['at most 365 days', '2025-03-01', '2026-01-09'],
    ['365 days when the clock has gone back', '2027-06-01', '2026-01-09'],
  ])('covers %s', (_description, lastImportDate, start) => {
    expect(getStepImportRange(lastImportDate, '2027-01-08')).toEqual({ start, end: '2027-01-08' });
  });
});
