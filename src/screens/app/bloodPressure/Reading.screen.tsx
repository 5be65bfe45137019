import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ImportDetails } from '@/components/measurements/ImportDetails';
import { ToggleHiddenButton } from '@/components/measurements/MeasurementActions';
import type { BpReading } from '@/domain/records';
import { StackLayout } from '@/layouts/Stack.layout';
import { getRecords } from '@/stores/record.store';
import { ReadingEditor } from './components/ReadingEditor';
import { ReadingSummary } from './components/ReadingSummary';
import type { NewReadingTarget } from './readingForm';

function ImportedReading({ reading }: { reading: BpReading }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout
      title={t('bloodPressure.measurement.bpReading.importedTitle')}
      footer={
        <ToggleHiddenButton
          type="bpReading"
          measurement={reading}
          onDone={() => navigation.goBack()}
        />
      }
    >
      <Card>
        <ReadingSummary reading={reading} />
      </Card>
      <Card>
        <ImportDetails measurement={reading} />
      </Card>
    </StackLayout>
  );
}

function MissingReading(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout title={t('bloodPressure.title')}>
      <EmptyState
        icon={HeartPulse}
        title={t('bloodPressure.form.missingTitle')}
        message={t('bloodPressure.form.missingMessage')}
        className="grow"
      >
        <Button variant="secondary" label={t('common.close')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </StackLayout>
  );
}

type ReadingScreenProps = StaticScreenProps<NewReadingTarget | { readingId: string }>;

export function ReadingScreen({ route: { params } }: ReadingScreenProps): ReactElement {
  // Read once, so that a sync cannot replace or remove the form while the user types.
  const [subject] = useState(() =>
    'readingId' in params ? getRecords('bpReading').findById(params.readingId) : params,
  );
  if (!subject) return <MissingReading />;
  if ('id' in subject && subject.source === 'health') return <ImportedReading reading={subject} />;
  return <ReadingEditor subject={subject} />;
}
