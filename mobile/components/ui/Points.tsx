import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, IconDisc } from './Icon';
import { Text } from './Text';

export interface Point {
  icon: IconName;
  title: string;
  body: string;
}

export function Points({ points }: { points: readonly Point[] }): ReactElement {
  return (
    <View style={styles.points}>
      {points.map(({ icon, title, body }) => (
        <View key={title} accessible style={styles.point}>
          <IconDisc name={icon} size={44} />
          <View style={styles.words}>
            <Text medium>{title}</Text>
            <Text size="small" color="onSurfaceVariant">
              {body}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text size="small" color="primary" medium>
            {index + 1}.
          </Text>
          <Text size="small" style={styles.words}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: 22 },
  point: { flexDirection: 'row', gap: 16 },
  steps: { gap: 6 },
  step: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
});
