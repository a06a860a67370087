import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { SEARCH_MAX_LENGTH } from '../../config/limits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppDispatch } from '../../store/hooks';
import { addRecentSearch } from '../../store/recentSearches';
import { useTheme } from '../../styles/useTheme';
import { RecentSearches } from './components/RecentSearches';
import { SearchResults } from './components/SearchResults';
import { isSearchable } from './isSearchable';

const SEARCH_DEBOUNCE_MS = 200;

export function SearchScreen(): ReactElement {
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim(), SEARCH_DEBOUNCE_MS);

  function finishSearch(text: string): void {
    Keyboard.dismiss();
    if (isSearchable(text)) {
      dispatch(addRecentSearch(text));
    }
  }

  return (
    <Screen>
      <TabTitle text="Search" />
      <View style={tw`px-5 pt-1 pb-2.5`}>
        <TextField
          label="Search people"
          placeholder="Name or @handle"
          role="searchbox"
          isLabelHidden
          isRound
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={SEARCH_MAX_LENGTH}
          value={inputText}
          onChangeText={setInputText}
          onSubmitEditing={() => finishSearch(inputText.trim())}
          style={tw`pl-2`}
          leading={<Icon name="magnify" size={22} color="foreground-muted" />}
          trailing={
            inputText !== '' && (
              <Touchable
                aria-label="Clear search"
                onPress={() => setInputText('')}
                style={tw`w-11 h-11 -mr-3 items-center justify-center`}
              >
                <Icon name="close-circle" size={20} color="foreground-muted" />
              </Touchable>
            )
          }
        />
      </View>
      {isSearchable(inputText) && isSearchable(searchText) ? (
        <SearchResults
          searchText={searchText}
          onOpenResult={() => finishSearch(searchText)}
        />
      ) : (
        <RecentSearches
          onSelect={text => {
            setInputText(text);
            finishSearch(text);
          }}
        />
      )}
    </Screen>
  );
}
