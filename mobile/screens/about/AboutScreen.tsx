import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/Drawings';
import { Group, Message, Row, Screen, TaskPage } from '@/components/ui';
import { useShell } from '@/hooks/useShell';
import type { ScreenProps } from '@/navigation/routes';

export function AboutScreen({ navigation }: ScreenProps): ReactElement {
  const shell = useShell();

  return (
    <Screen title="About" onBack={navigation.goBack}>
      <TaskPage>
        <View>
          <Message
            picture={<Logo />}
            title="Hitherly"
            body="Clipboard, files and notifications between your phone and your Mac."
          />
        </View>
        <Group>
          <Row icon="info-outline" title="Version" detail={shell.version} />
          <Row
            icon="lock-outline"
            title="Privacy"
            detail="What is kept, and where"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon="tune"
            title="Permissions"
            detail="Change them in Android’s settings"
            onPress={() => shell.openSystemScreen('app')}
          />
        </Group>
      </TaskPage>
    </Screen>
  );
}
