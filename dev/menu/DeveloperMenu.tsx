import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/List';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { setOffline, useNetworkSwitch } from '../standIns/switchableNetwork';
import { EstimatorControls } from './EstimatorControls';
import { HealthControls } from './HealthControls';
import { NotificationControls } from './NotificationControls';
import { SpeechControls } from './SpeechControls';

/** Controls the stand-ins of the browser preview. It opens from a tab on the right edge. */
export function DeveloperMenu(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { isOffline } = useNetworkSwitch();

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={() => setIsOpen(true)}
        className="absolute top-1/2 right-0 rounded-l-lg bg-foreground/50 px-0.5 py-3"
      >
        <Icon icon={Wrench} color="background" size={12} />
      </Pressable>
    );
  }
  return (
    <View testID="developer-menu" className="absolute inset-0 gap-3 bg-background p-4">
      <Text variant="title">Developer menu</Text>
      <ScrollView contentContainerClassName="gap-3">
        <ListCard>
          <SwitchRow title="Offline" value={isOffline} onChange={setOffline} />
        </ListCard>
        <EstimatorControls />
        <SpeechControls />
        <HealthControls />
        <NotificationControls />
      </ScrollView>
      <Button label="Close menu" onPress={() => setIsOpen(false)} />
    </View>
  );
}
