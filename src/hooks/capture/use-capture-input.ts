import { useState } from 'react';

import { parseSharedContent, type SharedContent } from '@/domain/capture/shared-content';
import { toSingleLine } from '@/domain/capture/text';
import { LIMITS, truncateToCodePoints } from '@/domain/limits';
import type { Category } from '@/domain/records';

/** Fits the longest title, link and reason together. */
export const MAX_CAPTURE_LENGTH = LIMITS.title + LIMITS.link + LIMITS.reason + LIMITS.note;

interface CaptureInput {
  text: string;
  category: Category | null;
  /** What was extracted from the last paste. The field holds only its `line`. */
  pasted: SharedContent | null;
  /** The address of a place that is saved as typed. */
  address: string;
}

const EMPTY_INPUT = { text: '', pasted: null, address: '' };

function applyPaste(input: CaptureInput, text: string): CaptureInput | null {
  const pasted = parseSharedContent(text);
  return (
    pasted && {
      text: pasted.line,
      // A site such as IMDb identifies its subject but has several categories.
      category: pasted.category ?? (pasted.identifier ? null : input.category),
      pasted,
      address: pasted.address ?? '',
    }
  );
}

function replaceText(input: CaptureInput, unboundedText: string): CaptureInput {
  const text = truncateToCodePoints(unboundedText, MAX_CAPTURE_LENGTH);
  return applyPaste(input, text) ?? { ...input, text: toSingleLine(text) };
}

/** The state of Quick Add's fields. A pasted link moves out of the text and leaves its title. */
export function useCaptureInput(initialText = '', initialCategory: Category | null = null) {
  const [input, setInput] = useState(() =>
    replaceText({ ...EMPTY_INPUT, category: initialCategory }, initialText),
  );
  const updateInput = (fields: Partial<CaptureInput>) =>
    setInput((current) => ({ ...current, ...fields }));

  return {
    ...input,
    /** A link that is being typed by hand stays in the text, since it may be incomplete. */
    changeText: (text: string) =>
      setInput((current) => {
        // Clearing a title that came from a link also discards that link.
        if (text === '' && current.pasted?.line) return { ...current, ...EMPTY_INPUT };
        const isPaste = Math.abs(text.length - current.text.length) > 1;
        return (isPaste && applyPaste(current, text)) || { ...current, text };
      }),
    pasteText: (text: string) => setInput((current) => replaceText(current, text)),
    setCategory: (category: Category | null) => updateInput({ category }),
    setAddress: (address: string) => updateInput({ address }),
    removePasted: () => updateInput({ pasted: null }),
    clearInput: () => updateInput(EMPTY_INPUT),
  };
}

export type CaptureInputState = ReturnType<typeof useCaptureInput>;
