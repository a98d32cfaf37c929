import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, ROW_MIN_HEIGHT, type ThemeColors } from '../../constants/theme';
import { AppText } from '../AppText';
import { RowSeparator } from '../ListGroup';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label: string;
  /** Without it VoiceOver skips the label, because the control carries its own. */
  spokenLabel?: string;
  labelColor?: keyof ThemeColors;
  error?: string;
  /** Shown below the control and its error. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A labelled control inside a `ListGroup`. */
export function FieldRow({
  label,
  spokenLabel,
  labelColor = 'textSecondary',
  error,
  footer,
  children,
}: FieldRowProps) {
  return (
    <View style={styles.row}>
      <RowSeparator />
      <View style={styles.line}>
        <AppText
          aria-hidden={!spokenLabel}
          aria-label={spokenLabel}
          color={labelColor}
          style={styles.label}
        >
          {label}
        </AppText>
        {children}
      </View>
      <FieldError message={error} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  line: { minHeight: ROW_MIN_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { minWidth: 50 },
});
