import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { LoadFailure } from '@/components/LoadFailure';
import { Message, Screen, SearchField, Spinner, useBottomPadding } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useHitherly } from '@/hooks/useHitherly';
import { type Loaded, useLoaded } from '@/hooks/useLoaded';
import type { ScreenProps } from '@/navigation/routes';
import { arrangeApps, type ListedApp, searchApps } from './appList';
import { AppRow } from './AppRow';
import { MirroringControls } from './MirroringControls';

const renderApp = ({ item }: { item: ListedApp }): ReactElement => <AppRow {...item} />;

export function MirroringScreen({ navigation }: ScreenProps): ReactElement {
  const { mirroring } = useHitherly();
  const [query, setQuery] = useState('');
  // The order is settled once a visit, so a row stays under the finger that switched it.
  const apps = useLoaded(
    useCallback(
      async () => arrangeApps(await mirroring.installedApps(), mirroring.enabledApps.getState()),
      [mirroring],
    ),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen title="Notification mirroring" onBack={navigation.goBack}>
        <FlashList
          data={apps.state === 'ready' ? searchApps(apps.value, query) : []}
          renderItem={renderApp}
          keyExtractor={({ packageName }) => packageName}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={useBottomPadding()}
          ListHeaderComponent={
            <View style={styles.header}>
              <MirroringControls />
              <SearchField label="Search apps" value={query} onChangeText={setQuery} />
            </View>
          }
          ListEmptyComponent={
            <View style={styles.empty}>
              <NoApps apps={apps} query={query.trim()} />
            </View>
          }
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function NoApps({ apps, query }: { apps: Loaded<unknown>; query: string }): ReactElement {
  if (apps.state === 'loading') return <Message picture={<Spinner />} title="Finding your apps…" />;
  if (apps.state === 'failed') return <LoadFailure title="Your apps could not be listed" {...apps} />;
  return (
    <Message
      picture="search-off"
      title="No apps found"
      body={query ? `No app has “${query}” in its name.` : undefined}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { paddingHorizontal: SPACE.gutter },
  header: { gap: SPACE.gutter, paddingHorizontal: SPACE.gutter, paddingTop: 4, paddingBottom: 8 },
});
