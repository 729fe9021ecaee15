import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  onChoose(option: NoInfer<Option>): void;
}

export function Chips<Option extends string>({ label, options, chosen, onChoose }: Props<Option>): ReactElement {
  const palette = usePalette();
  const filled = { backgroundColor: palette.secondaryContainer, borderColor: palette.secondaryContainer };

  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const checked = option === chosen;
        const ink = checked ? 'onSecondaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option}
            role="radio"
            label={option}
            aria-checked={checked}
            android_ripple={null}
            onPress={() => onChoose(option)}
            style={styles.target}
          >
            <View style={[styles.chip, checked ? filled : { borderColor: palette.outlineVariant }]}>
              {checked && <Icon name="check" size={16} color={ink} />}
              <Text size="small" color={ink} medium>
                {option}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: SPACE.gutter },
  target: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: 8,
  },
});
