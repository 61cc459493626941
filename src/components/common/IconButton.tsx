import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
