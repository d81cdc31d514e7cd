import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionBar } from '../components/common/ActionBar';
import { Button } from '../components/common/Button';
import { FieldError } from '../components/common/FieldError';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SearchField } from '../components/common/SearchField';
import { TextField } from '../components/common/TextField';
import { FilmSearchContent } from '../components/film/FilmSearchContent';
import { useDependencies } from '../contexts/DependenciesContext';
import { getFieldError } from '../domain/fieldErrors';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFilmSearch } from '../hooks/useFilmSearch';
import { storeSearchResult, storeTypedFilm } from '../services/films';
import { playSelectionHaptic } from '../theme/haptics';
import { SPACING } from '../theme/layout';
import type { FilmSearchResult } from '../types/adapters/filmSource';
import { titleSchema } from '../types/fieldSchemas';
import type { ScreenProps } from '../types/navigation';

/** One input serves as both the search query and the manually entered title. */
export function FilmSearchScreen({ navigation }: ScreenProps<'FilmSearch'>): ReactNode {
  const dependencies = useDependencies();
  const [text, setText] = useState('');
  const [selectedResultId, setSelectedResultId] = useState<string>();
  const [searchState, retrySearch] = useFilmSearch(text);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const validationError = getFieldError(titleSchema, text);
  const titleError = text.trim() === '' ? undefined : validationError;

  const [attachFilm, isSaving] = useAsyncAction('Couldn’t add this film', async (result?: FilmSearchResult) => {
    setSelectedResultId(result?.id);
    playSelectionHaptic();
    const film = await (result ? storeSearchResult(dependencies, result) : storeTypedFilm(dependencies, text));
    // The user can close this screen while the poster downloads.
    if (navigation.isFocused()) {
      navigation.popTo('MomentEdit', { selectedFilmId: film.id }, { merge: true });
    }
  });

  function handleTextChange(changedText: string): void {
    setText(changedText);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  const inputProps = { value: text, onChangeText: handleTextChange, autoFocus: true, autoCapitalize: 'words' } as const;
  const buttonProps = { isDisabled: validationError !== undefined, onPress: () => attachFilm() };

  if (!dependencies.filmSource) {
    return (
      <Screen title="Add film" exitButton="close">
        <ScrollContent>
          <TextField label="Film title" placeholder="What did you watch?" error={titleError} {...inputProps} />
        </ScrollContent>
        <ActionBar>
          <Button label="Use this title" {...buttonProps} />
        </ActionBar>
      </Screen>
    );
  }
  return (
    <Screen title="Find film" exitButton="close">
      <View style={styles.searchBar}>
        <SearchField label="Film title" {...inputProps} />
        <FieldError message={titleError} />
      </View>
      <ScrollContent ref={scrollViewRef}>
        <FilmSearchContent
          state={searchState}
          savingResultId={isSaving ? selectedResultId : undefined}
          onSelect={attachFilm}
          onRetry={retrySearch}
        />
      </ScrollContent>
      <ActionBar>
        <Button label="Use title as typed" icon="create-outline" variant="secondary" {...buttonProps} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
