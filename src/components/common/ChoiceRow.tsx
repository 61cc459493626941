import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: ['check_box_outline_blank', 'check_box'],
  radio: ['radio_button_unchecked', 'radio_button_checked'],
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  title: string;
  caption?: string;
  isChosen: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, title, caption, isChosen, onPress }: ChoiceRowProps) {
  return (
    <Touchable role={role} aria-checked={isChosen} onPress={onPress} style={styles.row}>
      <Icon name={ICONS[role][isChosen ? 1 : 0]} size={22} tone={isChosen ? 'primary' : 'muted'} />
      <Column fills>
        <Text variant="strong">{title}</Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
});
