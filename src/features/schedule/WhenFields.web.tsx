import { FONT } from '@ui/fonts';
import { TOUCH, usePalette } from '@ui/theme';
import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { FormRow } from '@ui/FormRow';
import type { WhenFieldsProps } from './WhenFields';

/** The browser's own inputs. While either is incomplete, the value is an invalid date. */
export function WhenFields({ value, onChange }: WhenFieldsProps): ReactElement {
  const { ink, well } = usePalette();
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  const [parts, setParts] = useState(() => ({
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  }));
  const input = (type: 'date' | 'time', label: string): ReactElement => (
    <FormRow label={label}>
      <input
        type={type}
        aria-label={label}
        value={parts[type]}
        onChange={({ target }) => {
          const typed = { ...parts, [type]: target.value };
          setParts(typed);
          onChange(new Date(`${typed.date}T${typed.time}`));
        }}
        style={{ ...INPUT, color: ink, background: well, colorScheme }}
      />
    </FormRow>
  );
  return (
    <>
      {input('date', 'Date')}
      {input('time', 'Time')}
    </>
  );
}

const INPUT = {
  boxSizing: 'border-box',
  width: 168,
  height: TOUCH,
  padding: '0 12px',
  border: 0,
  borderRadius: 12,
  font: `16px ${FONT.regular}`,
} as const;
