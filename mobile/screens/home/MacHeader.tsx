import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MacDrawing } from '@/components/Drawings';
import { Icon, Text, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useCurrentLink } from '@/hooks/useCurrentLink';
import { useMacName } from '@/hooks/useHitherly';

export function MacHeader(): ReactElement {
  const navigation = useNavigation();
  const macName = useMacName();
  const { online, name } = useCurrentLink();

  return (
    <View style={styles.header}>
      <MacDrawing lit={online} />
      <Text role="heading" size="headline" centered numberOfLines={3} style={styles.name}>
        {macName}
      </Text>
      <Touchable
        label={`Connection: ${name}`}
        aria-live="polite"
        onPress={() => navigation.navigate('Connection')}
        style={styles.link}
      >
        <Icon
          name={online ? 'circle' : 'radio-button-unchecked'}
          size={12}
          color={online ? 'success' : 'onSurfaceVariant'}
        />
        <Text color="onSurfaceVariant" medium>
          {name}
        </Text>
        <Icon name="expand-more" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: 12, marginBottom: -8 },
  name: { marginTop: 14 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -4,
    paddingLeft: 18,
    paddingRight: 14,
    borderRadius: RADIUS.button,
  },
});
