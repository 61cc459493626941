import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACE, themedStyles, TOUCH_SIZE, useTheme } from '@/theme';
import { InSheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  /** The width that it needs in a wrapping row, which it shares in proportion. */
  width?: number;
  isInvalid?: boolean;
}

export interface FieldProps extends TileProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** For a cell under a column heading: the label is only spoken. */
  hidesLabel?: boolean;
}

export interface PickerFieldProps extends TileProps {
  value: string | null;
  placeholder: string;
  onPress(): void;
}

/** A text input in a tile with its label. The input fills the tile, so a tap anywhere on it types. */
export function Field({ label, width, isInvalid, hidesLabel, onFocus, onBlur, ...input }: FieldProps) {
  const styles = useStyles();
  const { colors, scheme, type } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const { tile, scale } = useTile(width, isInvalid);
  const Input = (use(InSheet) ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <View style={[tile, isFocused && !isInvalid && styles.focused]}>
      <Input
        aria-label={label}
        aria-invalid={isInvalid}
        autoCorrect={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={hidesLabel ? 1.3 : 2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          (!input.value || input.multiline) && styles.regular,
          input.multiline && styles.multiline,
          hidesLabel ? styles.gridCell : { paddingTop: SPACE.sm + type.caption.lineHeight * scale },
        ]}
      />
      {!hidesLabel && (
        <View aria-hidden style={styles.floatingLabel}>
          <Text variant="caption" numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

export function EmailField(props: FieldProps) {
  return <Field inputMode="email" autoComplete="email" autoCapitalize="none" {...props} />;
}

/** A tile that looks like a field and opens a chooser. */
export function PickerField({ label, width, isInvalid, value, placeholder, onPress }: PickerFieldProps) {
  const styles = useStyles();
  const { tile } = useTile(width, isInvalid);
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[tile, styles.picker]}
    >
      <Text variant="caption">{label}</Text>
      <Text
        variant="strong"
        tone={value === null ? 'muted' : 'text'}
        style={value === null && styles.regular}
      >
        {value ?? placeholder}
      </Text>
    </Touchable>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" tone="loss">
      {message}
    </Text>
  );
}

function useTile(width: number | undefined, isInvalid: boolean | undefined) {
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  const share = width !== undefined && { flexGrow: width, flexShrink: 1, flexBasis: width * scale };
  return { scale, tile: [styles.tile, share, isInvalid && styles.invalid] };
}

const INSET = 10;

const useStyles = themedStyles(({ colors, radius, type }) => ({
  tile: {
    backgroundColor: colors.field,
    borderColor: colors.fieldOutline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.focusOutline },
  invalid: { borderColor: colors.loss },
  input: {
    ...type.strong,
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: INSET,
    paddingVertical: SPACE.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  gridCell: { paddingLeft: SPACE.sm, paddingRight: 2 },
  regular: { fontFamily: type.body.fontFamily },
  multiline: { minHeight: 132, maxHeight: 240, textAlignVertical: 'top' },
  floatingLabel: {
    position: 'absolute',
    top: 0,
    left: INSET,
    right: SPACE.sm,
    paddingTop: SPACE.sm,
    backgroundColor: colors.field,
    pointerEvents: 'none',
  },
  picker: {
    justifyContent: 'flex-start',
    paddingLeft: INSET,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
}));
