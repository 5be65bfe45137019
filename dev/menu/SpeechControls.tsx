import { Input } from 'heroui-native/input';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { SegmentedControl, type ChoiceOption } from '@/components/SegmentedControl';
import type { SpeechFailure } from '@/platform/speech/speechRecognizer';
import { fakes } from '../previewDependencies';

type SpeechAccess = SpeechFailure | 'granted';

const ACCESS_OPTIONS: ChoiceOption<SpeechAccess>[] = [
  { value: 'granted', label: 'Works', accessibilityLabel: 'Speech works' },
  { value: 'denied', label: 'Denied', accessibilityLabel: 'Speech denied' },
  { value: 'unavailable', label: 'Unavailable', accessibilityLabel: 'Speech unavailable' },
  { value: 'offline', label: 'Offline', accessibilityLabel: 'Speech offline' },
];

function setFakeAccess(access: SpeechAccess): void {
  fakes.speechRecognizer.accessFailure = access === 'granted' ? null : access;
}

export function SpeechControls(): ReactElement {
  const { speechRecognizer } = fakes;
  const [transcript, setTranscript] = useState('one forty over ninety pulse seventy-two');
  const [access, setAccess] = useState<SpeechAccess>(speechRecognizer.accessFailure ?? 'granted');

  function selectAccess(value: SpeechAccess): void {
    setFakeAccess(value);
    setAccess(value);
  }

  return (
    <Card>
      <CardHeader icon={Mic} title="Speech" />
      <SegmentedControl
        label="Speech access"
        options={ACCESS_OPTIONS}
        value={access}
        onChange={selectAccess}
      />
      <Field label="Transcript" hint="The app hears it now, or the next time that it listens.">
        <Input
          aria-label="Transcript"
          variant="secondary"
          value={transcript}
          onChangeText={setTranscript}
        />
      </Field>
      <Button
        size="md"
        variant="secondary"
        label="Speak transcript"
        onPress={() => speechRecognizer.emitUtterance([transcript])}
      />
      <Button
        size="md"
        variant="tertiary"
        label="Send as interim result"
        onPress={() => speechRecognizer.emitInterimResult([transcript])}
      />
    </Card>
  );
}
