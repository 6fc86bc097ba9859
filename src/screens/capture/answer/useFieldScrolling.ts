import {useRef, type RefObject} from 'react';
import type {FocusEvent, LayoutChangeEvent, ScrollView, TextInput, View} from 'react-native';

/** Room kept below a focused field, for its error and the row of symbols. */
const FIELD_CLEARANCE = 72;

interface FieldScrolling {
  scrollViewProps: {
    ref: RefObject<ScrollView | null>;
    onLayout(event: LayoutChangeEvent): void;
  };
  /** Attach it to a view at the top of the scroll view's content that holds the fields. */
  contentRef: RefObject<View | null>;
  onFieldFocus(event: FocusEvent): void;
}

/** Keeps the focused field in view when the keyboard shrinks a scroll view. */
export function useFieldScrolling(): FieldScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<TextInput>(null);
  const heightRef = useRef(0);

  function revealField({nativeEvent}: LayoutChangeEvent) {
    const {height} = nativeEvent.layout;
    const hasShrunk = height < heightRef.current;
    heightRef.current = height;
    if (hasShrunk && contentRef.current && fieldRef.current?.isFocused()) {
      fieldRef.current.measureLayout(contentRef.current, (_x, top, _width, fieldHeight) => {
        const y = Math.min(top, top + fieldHeight + FIELD_CLEARANCE - height);
        scrollViewRef.current?.scrollTo({y: Math.max(0, y)});
      });
    }
  }

  return {
    scrollViewProps: {ref: scrollViewRef, onLayout: revealField},
    contentRef,
    onFieldFocus: event => {
      fieldRef.current = event.currentTarget as TextInput;
    },
  };
}
