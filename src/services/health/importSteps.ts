import { buildImportedStepDay, getStepImportRange } from '@/domain/health/importedRecords';
import { toLocalDate } from '@/domain/localDate';
import type { StepDay } from '@/domain/records';
import { useHealthImportStore } from '@/stores/health.store';
import { getRecords, saveRecords } from '@/stores/record.store';
import { saveCheckpoint, throwIfAborted, type ImportContext } from './importContext';

export async function importSteps(context: ImportContext): Promise<void> {
  const { source, access, signal, tally } = context;
  const today = toLocalDate(new Date());
  const checkpoint = useHealthImportStore.getState().checkpoints.steps;
  const lastImportDate = checkpoint?.scope === access.scope ? checkpoint.cursor : null;
  const totals = await source.readStepTotals(getStepImportRange(lastImportDate, today));
  throwIfAborted(signal);

  const storedDays = getRecords('stepDay');
  const changedDays: StepDay[] = [];
  // Health Connect reports a date without data as 0 steps.
  for (const total of totals.filter(({ steps }) => steps >= 1)) {
    const stepDay = buildImportedStepDay(total);
    if (!stepDay) tally.skipped.add(total.date);
    else if (stepDay.steps !== storedDays.findById(stepDay.id)?.steps) changedDays.push(stepDay);
  }
  // Not an automatic write: users cannot edit steps, and the most recent total must win.
  saveRecords('stepDay', changedDays);
  for (const { id } of changedDays) tally.stepDays.add(id);
  saveCheckpoint(context, 'steps', today);
}
