import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** A button at the end. */
  action?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, action }: HeaderProps) {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <AppText
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={1.3}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Shows "Cancel" in place of "Back". */
  isEditor?: boolean;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function StackHeader({ title, action, isEditor, onBack }: StackHeaderProps) {
  const navigation = useStackNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={isEditor ? 'close' : 'chevron-left'}
          label={isEditor ? 'Cancel' : 'Back'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <AppText
        role="heading"
        variant="rowTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.endSide]}>{action}</View>
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
}

export function SheetHeader({ title, subtitle }: SheetHeaderProps) {
  return (
    <View style={styles.sheetHeader}>
      <AppText role="heading" variant="sheetTitle" isCentered>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

/** The header of a `ModalScreen`. */
export function ModalHeader(sheetHeaderProps: SheetHeaderProps) {
  const navigation = useStackNavigation();
  return (
    <View style={styles.modalHeader}>
      <SheetHeader {...sheetHeaderProps} />
      <IconButton
        icon="close"
        label="Close"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 10,
  },
  tabBar: { paddingTop: 8, paddingBottom: 12, minHeight: TOUCH_TARGET_SIZE + 20 },
  tabTitle: { flex: 1, paddingLeft: 4 },
  stackTitle: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: 76, flexShrink: 0, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  sheetHeader: { gap: 2, paddingTop: 4, paddingBottom: 16 },
  modalHeader: { paddingTop: 16, paddingHorizontal: SCREEN_MARGIN + TOUCH_TARGET_SIZE + 4 },
  closeButton: { position: 'absolute', top: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
