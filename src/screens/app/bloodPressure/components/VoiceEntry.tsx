import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { PressureValues } from '@/domain/bloodPressure';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorToken } from '@/hooks/useColor';
import { useVoiceEntry } from '../hooks/useVoiceEntry';
import { ListeningPanel } from './ListeningPanel';

interface VoiceMessageProps {
  icon: LucideIcon;
  color: ColorToken;
  message: string;
}

function VoiceMessage({ icon, color, message }: VoiceMessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row justify-center gap-1.5">
      <Icon icon={icon} color={color} size={20} />
      <Text variant="secondary" className="shrink font-medium text-foreground">
        {message}
      </Text>
    </View>
  );
}

interface VoiceEntryProps {
  onRecognized: (values: PressureValues) => void;
}

export function VoiceEntry({ onRecognized }: VoiceEntryProps): ReactElement {
  const { t } = useTranslation();
  const { state, startListening } = useVoiceEntry(onRecognized);
  if (state.status === 'listening') return <ListeningPanel transcript={state.transcript} />;

  const failure = state.status === 'failed' ? state.failure : null;
  const hasSpoken = state.status === 'recognized' || failure === 'notUnderstood';
  return (
    <>
      {state.status === 'recognized' && (
        <VoiceMessage
          icon={AudioLines}
          color="accent"
          message={t('bloodPressure.voice.recognized')}
        />
      )}
      {failure !== null && (
        <VoiceMessage
          icon={MicOff}
          color="warning"
          message={t(`bloodPressure.voice.failures.${failure}`)}
        />
      )}
      {failure === 'denied' && (
        <Button
          variant="secondary"
          size="md"
          label={t('common.openSettings')}
          onPress={() => void openSettings()}
        />
      )}
      <Button
        variant="secondary"
        size="md"
        icon={Mic}
        label={t(hasSpoken ? 'bloodPressure.voice.restart' : 'bloodPressure.voice.start')}
        isLoading={state.status === 'starting'}
        onPress={() => void startListening()}
      />
    </>
  );
}
