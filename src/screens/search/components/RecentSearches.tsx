import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { SEARCH_MIN_LENGTH } from '../../../config/limits';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  clearRecentSearches,
  removeRecentSearch,
} from '../../../store/recentSearches';
import { useTheme } from '../../../styles/useTheme';

export function RecentSearches({
  onSelect,
}: {
  onSelect(searchText: string): void;
}): ReactElement {
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const { searchTexts } = useAppSelector(state => state.recentSearches);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[tw`grow`, { paddingBottom: bottomInset }]}
    >
      {searchTexts.length === 0 ? (
        <EmptyState
          icon="account-search-outline"
          title="Find people to follow."
          description={`Type at least ${SEARCH_MIN_LENGTH} letters of a name or a handle.`}
        />
      ) : (
        <View style={tw`flex-row items-center justify-between pl-5 pr-1`}>
          <AppText role="heading" variant="subheading">
            Recent
          </AppText>
          <Button
            label="Clear all"
            variant="plain"
            size="medium"
            onPress={() => dispatch(clearRecentSearches())}
          />
        </View>
      )}
      {searchTexts.map(searchText => (
        <View key={searchText} style={tw`flex-row items-center pl-5 pr-2`}>
          <Touchable
            onPress={() => onSelect(searchText)}
            style={tw`flex-1 flex-row items-center gap-3 min-h-14`}
          >
            <View
              style={tw`w-10 h-10 items-center justify-center rounded-full bg-surface-secondary`}
            >
              <Icon name="history" size={20} color="foreground-muted" />
            </View>
            <AppText numberOfLines={1} style={tw`shrink`}>
              {searchText}
            </AppText>
          </Touchable>
          <IconButton
            icon="close"
            label={`Remove ${searchText} from recent searches`}
            onPress={() => dispatch(removeRecentSearch(searchText))}
          />
        </View>
      ))}
    </ScrollView>
  );
}
