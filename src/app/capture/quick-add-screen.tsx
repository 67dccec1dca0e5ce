import { StackActions, useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { CaptureChips } from '@/components/capture/capture-chips';
import { CaptureField } from '@/components/capture/capture-field';
import { CaptureIntro } from '@/components/capture/capture-intro';
import { QuickAddResults } from '@/components/capture/quick-add-results';
import { SaveAsTyped } from '@/components/capture/save-as-typed';
import { SearchFeedback } from '@/components/capture/search-feedback';
import { SearchNotice } from '@/components/capture/search-notice';
import { BackButton } from '@/components/common/back-button';
import { CategoryTabs } from '@/components/common/category-tabs';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { useIsPremium } from '@/contexts/session-context';
import type { NameSuggestion } from '@/domain/capture/capture-line';
import { LIMITS } from '@/domain/limits';
import { findOrCreatePerson } from '@/domain/people';
import type { Category } from '@/domain/records';
import { useCaptureInput } from '@/hooks/capture/use-capture-input';
import { useCaptureSearch } from '@/hooks/capture/use-capture-search';
import { usePreselectedPerson } from '@/hooks/capture/use-preselected-person';
import { useSaveItem } from '@/hooks/capture/use-save-item';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { createId } from '@/lib/create-id';
import { createOptionalText } from '@/schemas/text';

export function QuickAddScreen({ route: { params = {} } }: ScreenProps<'QuickAdd'>) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const fieldRef = useRef<TextInput>(null);
  const input = useCaptureInput(params.text, params.category);
  const search = useCaptureSearch(input);
  const { preselectedPerson, setPreselectedPersonId } = usePreselectedPerson(params.personId);

  const { attribution, link, status, results, typedTitle } = search;
  const isPlace = input.category === 'place';
  const titleError = createOptionalText(LIMITS.title).safeParse(typedTitle).error?.issues[0]
    ?.message;
  const assumedPerson = attribution?.name ? undefined : preselectedPerson;
  const context = {
    personId: (attribution?.person ?? assumedPerson)?.id ?? null,
    reason: attribution?.reason ?? search.comment ?? '',
    suggestedName: search.newName,
    link,
  };

  /** A folder's or a person's screen lists the new item itself. */
  function showSavedItem(itemId: string): void {
    // An incoming share can have opened another Quick Add above this one.
    if (!navigation.isFocused()) return;
    if (params.folderId || params.personId) navigation.goBack();
    else
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Library', params: { revealItemId: itemId } }),
      );
  }

  const { saveResult, saveTyped } = useSaveItem({
    folderId: params.folderId,
    onSaved: ({ itemId, exit, personId }) => {
      setPreselectedPersonId(personId);
      if (exit === 'done') showSavedItem(itemId);
      // The link and the reason belong to the saved item and must not reach the next one.
      else if (exit === 'addAnother' || link || context.reason) input.clearInput();
      if (exit === 'addAnother') fieldRef.current?.focus();
    },
  });

  function selectCategory(category: Category | null): void {
    if (category === 'place') requirePremium(() => input.setCategory(category));
    else input.setCategory(category);
  }

  function acceptSuggestion({ name, line }: NameSuggestion): void {
    applyEdits(findOrCreatePerson(getLibrary(), name, createId()).edits);
    input.changeText(line);
  }

  function renderFeedback() {
    if (link && !typedTitle && (status === 'idle' || status === 'loaded' || status === 'offline')) {
      return (
        <SearchNotice
          icon={Link}
          title={t('quickAdd.untitledLinkTitle')}
          message={t('quickAdd.untitledLinkMessage')}
        />
      );
    }
    if (status === 'idle') return <CaptureIntro isPlace={isPlace} onPaste={input.pasteText} />;
    return <SearchFeedback screen="quickAdd" status={status} onRetry={search.retry} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('quickAdd.title')} left={<BackButton kind="close" />} />
      <View className="gap-1.5 pb-1.5">
        <CaptureField
          ref={fieldRef}
          value={input.text}
          placeholder={t(isPlace ? 'quickAdd.placePlaceholder' : 'quickAdd.placeholder')}
          highlight={search.highlight}
          error={titleError}
          onChangeText={input.changeText}
        />
        <View>
          <CategoryTabs value={input.category} isPremium={isPremium} onChange={selectCategory} />
          <CaptureChips
            preselectedPerson={assumedPerson}
            link={input.pasted?.link}
            suggestions={search.nameSuggestions}
            onRemovePerson={() => setPreselectedPersonId(null)}
            onRemoveLink={input.removePasted}
            onAcceptSuggestion={acceptSuggestion}
          />
        </View>
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={{ gap: 8 }}>
        {results.length > 0 ? (
          <QuickAddResults results={results} onSave={(result) => saveResult(result, context)} />
        ) : (
          renderFeedback()
        )}
        {typedTitle !== '' && !titleError && status !== 'locked' && (
          <SaveAsTyped
            title={typedTitle}
            category={input.category}
            address={input.address}
            hasResults={results.length > 0}
            onChangeAddress={input.setAddress}
            onChoosePlace={() => selectCategory('place')}
            onSave={(fields) =>
              saveTyped(
                { ...search.typedDetails, ...fields, title: typedTitle },
                // An unconfirmed name and its reason are part of `typedTitle`.
                attribution && !attribution.person
                  ? { personId: context.personId, reason: '', link }
                  : context,
              )
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
