import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { HighlightedTextInputProps } from '@/services/highlighted-text-input';

/** An HTML input has one text style, so this draws the styled text behind a transparent input. */
export function BrowserHighlightedTextInput({
  highlight,
  highlightStyle,
  style,
  ...props
}: HighlightedTextInputProps) {
  const [scrollLeft, setScrollLeft] = useState(0);
  const { color, fontFamily, fontSize } = StyleSheet.flatten(style);
  const transparentText = { color: 'transparent', caretColor: color };
  return (
    <View
      style={styles.container}
      // A scroll event does not bubble, but it can be captured.
      ref={(view) => {
        if (!(view instanceof HTMLElement)) return;
        const readScrollLeft = () => setScrollLeft(view.querySelector('input')?.scrollLeft ?? 0);
        view.addEventListener('scroll', readScrollLeft, true);
        return () => view.removeEventListener('scroll', readScrollLeft, true);
      }}
    >
      {highlight && (
        <div
          aria-hidden
          style={{
            position: 'absolute',
            left: -scrollLeft,
            whiteSpace: 'pre',
            color: String(color),
            fontFamily,
            fontSize,
          }}
        >
          {props.value.slice(0, highlight.start)}
          {/* A stroke imitates the heavier font without moving the text away from the caret. */}
          <span style={{ color: String(highlightStyle.color), WebkitTextStroke: '0.5px' }}>
            {props.value.slice(highlight.start, highlight.end)}
          </span>
          {props.value.slice(highlight.end)}
        </div>
      )}
      <TextInput style={[style, highlight && transparentText]} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
});
