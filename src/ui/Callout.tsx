import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { usePalette } from './theme';

const TONES = {
  info: { ground: 'greenWash', ink: 'onGreenWash', icon: 'information-outline' },
  warning: { ground: 'amberWash', ink: 'onAmberWash', icon: 'alert-outline' },
  error: { ground: 'redWash', ink: 'onRedWash', icon: 'alert-circle-outline' },
} as const;

interface CalloutProps {
  tone?: keyof typeof TONES;
  icon?: string;
  title?: string;
  text?: string;
  /** Buttons. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays for as long as its cause does. */
export function Callout(props: CalloutProps): ReactElement {
  const { tone = 'info', icon, title, text, children, style } = props;
  const palette = usePalette();
  const look = TONES[tone];
  const color = palette[look.ink];
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: palette[look.ground] }, style]}
    >
      <View style={styles.message}>
        <Icon source={icon ?? look.icon} size={22} color={color} />
        <View style={styles.words}>
          {title ? (
            <Text variant="titleSmall" style={{ color }}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="bodyMedium" style={{ color }}>
              {text}
            </Text>
          ) : null}
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: 14, padding: 12, gap: 8 },
  message: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
