import { chunk } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { AvailableAccess, HealthAccess, ReadPermission } from '@/domain/health/access';
import type {
  HealthSample,
  HeartRateSample,
  PressureSample,
  StepTotal,
  TimeInterval,
  WeightSample,
} from '@/domain/health/samples';
import { listDates, type DateRange, type LocalDate } from '@/domain/localDate';
import {
  SAMPLE_PAGE_SIZE,
  type HealthSource,
  type PageHandler,
} from '@/platform/health/healthSource';
import { generateId } from '@/platform/ids';

function buildSample(): HealthSample {
  return {
    externalId: generateId(),
    measuredAt: new Date(),
    utcOffsetMinutes: null,
    sourceId: 'com.example.monitor',
    sourceName: 'Home monitor',
  };
}

export function buildPressureSample(overrides: Partial<PressureSample> = {}): PressureSample {
  return { ...buildSample(), systolic: 128, diastolic: 79, arm: null, ...overrides };
}

export function buildWeightSample(overrides: Partial<WeightSample> = {}): WeightSample {
  return { ...buildSample(), kg: 70.8, ...overrides };
}

/** The samples of one type, and the order in which they were written and deleted. */
class SampleLog<Sample extends HealthSample> {
  private readonly samplesById = new Map<string, Sample>();
  private readonly changedIds: string[] = [];
  private readonly indexByCursor = new Map<string, number>();

  writeSample(sample: Sample): Sample {
    this.samplesById.set(sample.externalId, sample);
    this.changedIds.push(sample.externalId);
    return sample;
  }

  deleteAllSamples(): void {
    this.changedIds.push(...this.samplesById.keys());
    this.samplesById.clear();
  }

  expireCursors(): void {
    this.indexByCursor.clear();
  }

  async readChanges(cursor: string | null, onPage: PageHandler<Sample>): Promise<string> {
    const startIndex = cursor === null ? undefined : this.indexByCursor.get(cursor);
    const ids =
      startIndex === undefined
        ? this.samplesById.keys()
        : new Set(this.changedIds.slice(startIndex));
    const nextCursor = generateId();
    this.indexByCursor.set(nextCursor, this.changedIds.length);

    for (const pageIds of chunk([...ids], SAMPLE_PAGE_SIZE)) {
      await onPage({
        samples: pageIds.flatMap((id) => this.samplesById.get(id) ?? []),
        deletedExternalIds: pageIds.filter((id) => !this.samplesById.has(id)),
      });
    }
    return nextCursor;
  }
}

/** A health store in memory. Its `write` methods act as a partner app. */
export class FakeHealthSource implements HealthSource {
  platform: HealthSource['platform'] = 'healthConnect';
  availability: HealthAccess['availability'] = 'available';
  permissions: AvailableAccess['permissions'] = {
    bloodPressure: 'granted',
    heartRate: 'granted',
    weight: 'granted',
    steps: 'granted',
  };
  isFailing = false;
  readonly pressures = new SampleLog<PressureSample>();
  readonly weights = new SampleLog<WeightSample>();
  private readonly heartRates: (HeartRateSample & HealthSample)[] = [];
  private readonly stepsByDate = new Map<LocalDate, number>();

  setAllPermissions(permission: ReadPermission): void {
    this.permissions = mapValues(this.permissions, () => permission);
  }

  writePressure(overrides: Partial<PressureSample> = {}): PressureSample {
    return this.pressures.writeSample(buildPressureSample(overrides));
  }

  writeWeight(overrides: Partial<WeightSample> = {}): WeightSample {
    return this.weights.writeSample(buildWeightSample(overrides));
  }

  writeHeartRate(overrides: Partial<HeartRateSample & HealthSample> = {}): void {
    this.heartRates.push({ ...buildSample(), beatsPerMinute: 66, ...overrides });
  }

  writeSteps(date: LocalDate, steps: number): void {
    this.stepsByDate.set(date, steps);
  }

  getAccess(): Promise<HealthAccess> {
    if (this.isFailing) return Promise.reject(new Error('the fake health store is failing'));
    const { availability } = this;
    if (availability !== 'available') return Promise.resolve({ availability });
    const permissions = { ...this.permissions };
    return Promise.resolve({ availability, permissions, scope: JSON.stringify(permissions) });
  }

  requestAccess(): Promise<void> {
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    return Promise.resolve();
  }

  readPressureChanges(cursor: string | null, onPage: PageHandler<PressureSample>): Promise<string> {
    return this.pressures.readChanges(cursor, (page) =>
      this.permissions.bloodPressure === 'granted' ? onPage(page) : undefined,
    );
  }

  readWeightChanges(cursor: string | null, onPage: PageHandler<WeightSample>): Promise<string> {
    return this.weights.readChanges(cursor, (page) =>
      this.permissions.weight === 'granted' ? onPage(page) : undefined,
    );
  }

  readHeartRates(sourceId: string, intervals: TimeInterval[]): Promise<HeartRateSample[]> {
    return Promise.resolve(
      this.heartRates.filter(
        (sample) =>
          sample.sourceId === sourceId &&
          intervals.some(({ start, end }) => sample.measuredAt >= start && sample.measuredAt < end),
      ),
    );
  }

  readStepTotals(range: DateRange): Promise<StepTotal[]> {
    const dates = this.permissions.steps === 'granted' ? listDates(range) : [];
    return Promise.resolve(dates.map((date) => ({ date, steps: this.stepsByDate.get(date) ?? 0 })));
  }
}
