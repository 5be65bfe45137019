import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { PressureValues } from '@/domain/bloodPressure';
import { cancelListening, listenForReading, type ListeningResult } from '@/services/speech.service';

type VoiceState =
  | { status: 'idle' }
  | { status: 'starting' }
  | { status: 'listening'; transcript: string }
  | ListeningResult;

interface VoiceEntryControl {
  state: VoiceState;
  startListening: () => Promise<void>;
}

/** Listens for a reading, for no longer than the screen stays in front. */
export function useVoiceEntry(onRecognized: (values: PressureValues) => void): VoiceEntryControl {
  const navigation = useNavigation();
  const [state, setState] = useState<VoiceState>({ status: 'idle' });

  useEffect(() => navigation.addListener('blur', cancelListening), [navigation]);
  // Going back emits this even when the discard dialog then keeps the screen open.
  useEffect(() => navigation.addListener('beforeRemove', cancelListening), [navigation]);
  useEffect(() => cancelListening, []);

  async function startListening(): Promise<void> {
    Keyboard.dismiss();
    setState({ status: 'starting' });
    const result = await listenForReading((transcript) =>
      setState({ status: 'listening', transcript }),
    );
    setState(result);
    if (result.status === 'recognized') onRecognized(result.values);
  }

  return { state, startListening };
}
