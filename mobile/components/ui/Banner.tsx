import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone, TONES } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title?: string;
  body: string;
  tone?: Tone;
  /** What each button does, by its label. */
  actions?: Record<string, () => void>;
}

export function Banner({ icon, title, body, tone = 'warning', actions }: Props): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: usePalette()[fill] }]}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          {title !== undefined && (
            <Text color={ink} medium>
              {title}
            </Text>
          )}
          <Text size="small" color={ink}>
            {body}
          </Text>
        </View>
      </View>
      {actions && (
        <View style={styles.actions}>
          {Object.entries(actions).map(([label, onPress]) => (
            <Button key={label} kind="text" color={ink} label={label} onPress={onPress} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.group },
  message: { flexDirection: 'row', gap: 14, padding: SPACE.gutter },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -14,
    paddingHorizontal: 8,
    paddingBottom: 4,
  },
});
