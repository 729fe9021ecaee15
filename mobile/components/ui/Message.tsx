import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  picture: IconName | ReactElement;
  tone?: Tone;
  title: string;
  body?: string;
}

/** An empty, waiting, denied or failed state, centred in the room that it is given. */
export function Message({ picture, tone, title, body, children }: Props): ReactElement {
  return (
    <View style={styles.message}>
      {typeof picture === 'string' ? <IconDisc name={picture} size={80} tone={tone} /> : picture}
      <View aria-live="polite" style={styles.words}>
        <Text role="heading" size="title" centered>
          {title}
        </Text>
        {body !== undefined && (
          <Text color="onSurfaceVariant" centered>
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACE.groups,
  },
  words: { width: '100%', maxWidth: 340, gap: 8 },
});
