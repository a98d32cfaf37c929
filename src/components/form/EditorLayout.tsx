import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StackHeader } from '../Headers';
import { Screen } from '../Screen';
import { KEYBOARD_SCROLL_PROPS, useContentStyle } from '../ScreenScrollView';
import { SaveButton } from './SaveButton';

interface EditorLayoutProps {
  title: string;
  tintColor?: string;
  /** Stays below the scrolling fields. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Save sits in the header, where the keyboard cannot cover it. */
export function EditorLayout({ title, tintColor, footer, children }: EditorLayoutProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentStyle = useContentStyle(false);
  // The fields that can be invalid come first in each editor.
  const revealErrors = () => scrollViewRef.current?.scrollTo({ y: 0 });
  return (
    <Screen tintColor={tintColor}>
      <StackHeader isEditor title={title} action={<SaveButton onInvalid={revealErrors} />} />
      <ScrollView
        {...KEYBOARD_SCROLL_PROPS}
        ref={scrollViewRef}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {footer}
    </Screen>
  );
}
