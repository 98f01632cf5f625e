import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlay/Dialog';
import { SectionLabel } from '@/components/SectionLabel';
import { StackScreen } from '@/components/StackScreen';
import { useStores } from '@/hooks/useStores';
import type { Protocol } from '@/lib/protocol/protocol';

import { ActionList } from '../ActionList';
import { ProtocolHeading } from '../ProtocolHeading';
import type { ProtocolsScreenProps } from '../routes';
import { StepCard } from '../StepCard';

export function PreviewScreen({ navigation, route }: ProtocolsScreenProps<'preview'>) {
  const { protocol } = route.params;
  const { protocols, toasts } = useStores();
  const [duplicate, setDuplicate] = useState<Protocol>();

  const closePreview = (message: string) => {
    toasts.showToast({ message });
    navigation.goBack();
  };
  const addProtocol = () => {
    protocols.importProtocol(protocol);
    closePreview('Protocol imported');
  };
  const replaceProtocol = ({ id }: Protocol) => {
    protocols.replaceProtocol(id, protocol);
    closePreview('Protocol replaced');
  };
  const requestImport = () => {
    // A bounced tap arrives while the screen is closing.
    if (!navigation.isFocused()) return;
    const storedProtocol = protocols.findDuplicate(protocol);
    if (storedProtocol) setDuplicate(storedProtocol);
    else addProtocol();
  };

  return (
    <StackScreen title="Protocol preview">
      <ActionList
        data={protocol.steps}
        renderItem={({ item }) => <StepCard step={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <ProtocolHeading protocol={protocol} caption="Just scanned" />
            <SectionLabel>Steps</SectionLabel>
          </View>
        }
        actions={
          <>
            <Button
              label="Cancel"
              variant="secondary"
              size="large"
              maxScale={1.5}
              className="flex-[2]"
              onPress={() => navigation.popTo('protocols')}
            />
            <Button
              label="Import"
              icon="download-outline"
              size="large"
              maxScale={1.5}
              className="flex-[3]"
              onPress={requestImport}
            />
          </>
        }
      />
      {duplicate && (
        <Dialog
          title="Already on this phone"
          message={`You have this version as “${duplicate.title}”. Whichever you choose, its past runs are kept.`}
          actions={[
            { label: 'Replace', onPress: () => replaceProtocol(duplicate) },
            { label: 'Keep both', variant: 'secondary', onPress: addProtocol },
          ]}
          onClose={() => setDuplicate(undefined)}
        />
      )}
    </StackScreen>
  );
}
