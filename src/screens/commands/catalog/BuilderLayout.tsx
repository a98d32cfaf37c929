import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';

interface BuilderLayoutProps {
  title: string;
  onBack: () => void;
  /** Shows "Next" in the header, above the keyboard. */
  onNext?: () => void;
  children: ReactNode;
}

export function BuilderLayout({ title, onBack, onNext, children }: BuilderLayoutProps) {
  return (
    <View style={styles.layout}>
      <StackHeader
        title={title}
        onBack={onBack}
        action={onNext && <Button label="Next" isCompact onPress={onNext} />}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingTop: 12 },
});
