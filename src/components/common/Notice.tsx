import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACE, themedStyles, tint, useTheme } from '@/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = { primary: 'info', caution: 'warning', loss: 'error', gain: 'check_circle' } as const;

const MIN_MESSAGE_WIDTH = 180;

interface NoticeProps {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

export function Notice({ message, tone = 'primary', icon = ICONS[tone], action }: NoticeProps) {
  const styles = useStyles();
  const backgroundColor = tint(useTheme().colors[tone], 0.12);
  const { fontScale } = useWindowDimensions();
  useAnnouncement(tone === 'loss' ? message : null);
  return (
    <View role={tone === 'loss' ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Row align="flex-start" style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} size={20} tone={tone} />
        <Text>{message}</Text>
      </Row>
      {action && <Button look="plain" {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.md },
}));
