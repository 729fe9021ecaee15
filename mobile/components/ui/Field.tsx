import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

function Input({ label, invalid, style, ...rest }: InputProps & { invalid?: boolean }): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const edge = invalid ? palette.error : focused ? palette.primary : palette.outline;

  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      cursorColor={palette.primary}
      placeholderTextColor={palette.onSurfaceVariant}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.input,
        { color: palette.onSurface, borderColor: edge, outlineColor: edge, outlineWidth: focused ? 1 : 0 },
        style,
      ]}
      {...rest}
    />
  );
}

export function Field({ error, ...input }: InputProps & { error?: string }): ReactElement {
  return (
    <View style={styles.field}>
      <Text size="small" color="onSurfaceVariant" medium>
        {input.label}
      </Text>
      <Input invalid={error !== undefined} {...input} />
      {error !== undefined && (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="error-outline" size={20} color="error" />
          <Text size="small" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

export function SearchField(input: InputProps): ReactElement {
  return (
    <View style={styles.search}>
      <Input placeholder={input.label} enterKeyHint="search" style={styles.searchInput} {...input} />
      <View style={styles.lens}>
        <Icon name="search" />
      </View>
      {input.value !== '' && (
        <View style={styles.clear}>
          <IconButton label="Clear search" icon="close" onPress={() => input.onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    outlineStyle: 'solid',
    fontSize: TYPE.body.fontSize,
  },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
  search: { justifyContent: 'center' },
  searchInput: { paddingHorizontal: 52, borderRadius: RADIUS.button },
  lens: { position: 'absolute', left: SPACE.gutter, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
