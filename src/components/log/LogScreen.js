import { skipToken } from '@reduxjs/toolkit/query';
import { ScrollView, StyleSheet } from 'react-native';

import { useEntryForm } from '../../hooks/useEntryForm';
import { useToday } from '../../hooks/useToday';
import { useTracksCoreHours } from '../../hooks/useTracksCoreHours';
import { useListLogPagesInfiniteQuery } from '../../store/endpoints/entryLog';
import { SPACING } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../ui/FloatingButton';
import { IconButton } from '../ui/IconButton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TabScreen } from '../ui/TabScreen';
import { LogEmptyState } from './LogEmptyState';
import { LogList } from './LogList';
import { LogToolbar } from './LogToolbar';
import { useLogFilters } from './useLogFilters';

const SKELETON_HEIGHTS = [240, 300];

function SearchButton({ isOpen, onPress }) {
  return (
    <IconButton
      icon={isOpen ? 'close' : 'search-outline'}
      label={isOpen ? 'Close search' : 'Search'}
      onPress={onPress}
      style={styles.searchButton}
    />
  );
}

export function LogScreen() {
  const today = useToday();
  const filters = useLogFilters();
  const { entryFilter, student, schoolYear } = filters;
  const isCoreTracked = useTracksCoreHours(schoolYear?.startDate ?? today);
  const pagesQuery = useListLogPagesInfiniteQuery(entryFilter ?? skipToken);
  const { openNewEntry } = useEntryForm();

  const queries = [...filters.queries, pagesQuery];
  const hasError = queries.some((query) => query.isError);
  const hasEntries = pagesQuery.data?.pages[0].entries.length > 0;
  const isSearchOpen = filters.searchText !== null;
  const openForm = () => openNewEntry({ studentIds: student ? [student.id] : undefined });

  function loadNextPage() {
    if (pagesQuery.hasNextPage) pagesQuery.fetchNextPage();
  }

  return (
    <TabScreen
      title="Log"
      action={
        <SearchButton
          isOpen={isSearchOpen}
          onPress={() => filters.setSearchText(isSearchOpen ? null : '')}
        />
      }
      toolbar={entryFilter && <LogToolbar filters={filters} />}
      floatingButton={<FloatingButton label="New lesson" onPress={openForm} />}
      isScrollable={false}
    >
      {hasEntries && !hasError ? (
        <LogList
          pages={pagesQuery.data.pages}
          filterKey={JSON.stringify(entryFilter)}
          showsLocation={isCoreTracked}
          onEndReached={loadNextPage}
        />
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.message}
        >
          <QueryBoundary queries={queries} skeletonHeights={SKELETON_HEIGHTS}>
            {() => <LogEmptyState filters={filters} onNewEntry={openForm} />}
          </QueryBoundary>
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginRight: -SPACING.sm },
  message: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
