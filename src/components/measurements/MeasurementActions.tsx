import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave, useSaveOnce } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import {
  deleteMeasurement,
  restoreMeasurement,
  setMeasurementHidden,
  type Measurement,
  type MeasurementType,
} from '@/services/measurement.service';
import { Button } from '../Button';

interface MeasurementActionProps {
  type: MeasurementType;
  measurement: Measurement;
  /** Closes the screen or sheet that shows the measurement. */
  onDone: () => void;
}

/** Deletes a measurement that the user entered, and offers Undo. */
export function DeleteMeasurementButton({
  type,
  measurement,
  onDone,
}: MeasurementActionProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const runDelete = useSaveOnce();
  const runUndo = useSave();

  function deleteWithUndo(): void {
    if (!runDelete(() => deleteMeasurement(type, measurement.id))) return;
    onDone();
    showToast(t(`bloodPressure.measurement.${type}.deleted`), {
      label: t('common.undo'),
      onPress: () => runUndo(() => restoreMeasurement(type, measurement)),
    });
  }

  return (
    <Button
      variant="danger-soft"
      size="md"
      icon={Trash}
      label={t(`bloodPressure.measurement.${type}.delete`)}
      onPress={deleteWithUndo}
      // The variant's tint leaves too little text contrast on a screen's grey background.
      className="bg-surface"
    />
  );
}

/** Hides an imported measurement, or shows a hidden one again. */
export function ToggleHiddenButton({
  type,
  measurement: { id, hidden },
  onDone,
}: MeasurementActionProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'bloodPressure.measurement' });
  const showToast = useShowToast();
  const runSave = useSaveOnce();

  function toggleHidden(): void {
    if (!runSave(() => setMeasurementHidden(type, id, !hidden))) return;
    onDone();
    showToast(t(hidden ? `${type}.shown` : `${type}.hidden`));
  }

  return (
    <Button
      variant="secondary"
      icon={hidden ? Eye : EyeOff}
      label={t(hidden ? 'showAgain' : `${type}.hide`)}
      onPress={toggleHidden}
    />
  );
}
