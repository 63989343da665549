import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { Caption } from './Figure';
import { GUTTER, TOUCH, usePalette } from './theme';

/** The caption over a group of rows, and what to say while the group is empty. */
export function ListHeading({ title, note }: { title: string; note?: string }): ReactElement {
  const { softInk } = usePalette();
  return (
    <View style={styles.heading}>
      <View role="heading" aria-level={2}>
        <Caption>{title}</Caption>
      </View>
      {note ? (
        <Text variant="bodyMedium" style={{ color: softInk }}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface ListRowProps {
  icon: string;
  title: string;
  note?: string;
  onPress: () => void;
  /** For a row that removes something. */
  destructive?: boolean;
  /** A control of its own at the row's end. Null leaves out the arrow that promises a screen. */
  end?: ReactNode;
}

/** A row to tap. Unlike Paper's list item, its text wraps and it can have a button beside it. */
export function ListRow(props: ListRowProps): ReactElement {
  const { icon, title, note, onPress, destructive, end } = props;
  const { green, ink, red, softInk } = usePalette();
  return (
    <View style={styles.row}>
      <TouchableRipple
        role="button"
        aria-label={note ? `${title}, ${note}` : title}
        onPress={onPress}
        style={styles.fill}
      >
        <View style={[styles.row, styles.content, end ? styles.beforeControl : null]}>
          <Icon source={icon} size={24} color={destructive ? red : green} />
          <View style={styles.fill}>
            <Text variant="bodyLarge" numberOfLines={3} style={{ color: destructive ? red : ink }}>
              {title}
            </Text>
            {note ? (
              <Text variant="bodyMedium" style={{ color: softInk }}>
                {note}
              </Text>
            ) : null}
          </View>
          {end === undefined && <Icon source="chevron-right" size={22} color={softInk} />}
        </View>
      </TouchableRipple>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 6, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: { minHeight: TOUCH + 4, paddingHorizontal: GUTTER, paddingVertical: 8, gap: GUTTER },
  beforeControl: { paddingRight: 0 },
});
