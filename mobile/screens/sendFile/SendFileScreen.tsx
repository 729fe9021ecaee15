import type { Transfer } from '@hitherly/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransferRow } from '@/components/transfer/TransferRow';
import { Button, Message, Screen, TaskPage, useBottomPadding } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { BatchHeader } from './BatchHeader';
import { useFileBatch } from './useFileBatch';

const renderFile = ({ item }: { item: Transfer }): ReactElement => <TransferRow transfer={item} />;

export function SendFileScreen({ navigation }: ScreenProps): ReactElement {
  const { transfers, toCome, busy, pickMore } = useFileBatch();
  const bottomPadding = useBottomPadding();

  return (
    <Screen title="Send file" onBack={navigation.goBack}>
      {transfers.length === 0 ? (
        <TaskPage
          buttons={<Button label={busy ? 'Getting your files…' : 'Choose files'} busy={busy} onPress={pickMore} />}
        >
          <Message
            picture="upload-file"
            title="Choose what to send"
            body="Any kind of file, up to 2 GB each. They land in Downloads on your Mac."
          />
        </TaskPage>
      ) : (
        <>
          <FlashList
            data={transfers}
            renderItem={renderFile}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={<BatchHeader transfers={transfers} toCome={toCome} />}
          />
          <View style={[styles.footer, bottomPadding]}>
            <Button kind="soft" icon="add" label="Send more files" busy={busy} onPress={pickMore} />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: 8 },
});
