import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { SearchTab } from '@/domain/search/query';

const TYPING_PAUSE_MS = 250;

interface SearchAddress {
  text: string;
  setText(text: string): void;
  /** Searches without waiting for a pause. */
  submit(): void;
  chooseTab(tab: SearchTab): void;
}

/** The search field's text, which goes into the address at each pause in typing, and follows it when a link changes it. */
export function useSearchAddress(query: string): SearchAddress {
  // The screen's own navigation, since the router's would write to whichever screen a tap has opened meanwhile.
  const navigation = useNavigation<{ setParams(params: { q?: string; tab?: SearchTab }): void }>();
  const [text, setText] = useState(query);
  const sent = useRef(query);

  useEffect(() => {
    if (query !== sent.current) setText(query);
    sent.current = query;
  }, [query]);

  const submit = useCallback(() => {
    const q = text.trim();
    if (q === sent.current) return;
    sent.current = q;
    navigation.setParams({ q: q || undefined });
  }, [navigation, text]);

  useEffect(() => {
    const timer = setTimeout(submit, text === '' ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [submit, text]);

  return { text, setText, submit, chooseTab: (tab) => navigation.setParams({ tab }) };
}
