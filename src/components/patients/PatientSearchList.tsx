import type { Patient } from '@sorrel/domain';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePatientCaching, usePatientList } from '../../hooks/patients';
import { useIsOnline } from '../../offline/connectivity';
import { GUTTER } from '../../theme';
import { AppText } from '../AppText';
import { ChipGroup } from '../ChipGroup';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { PatientRow } from './PatientRow';
import { QueryList } from '../QueryList';
import { SearchField } from '../SearchField';
import { useDemographicsFormatter } from '../../hooks/formatters/useDemographicsFormatter';

const LIST_FILTERS = ['active', 'archived'] as const;

interface PatientSearchListProps {
  /** Called for each tap on a row. With `selectedIds`, the caller toggles the patient's id. */
  onSelect(patient: Patient): void;
  /** Makes each row a checkbox. */
  selectedIds?: readonly string[];
  /** The action of the empty state. */
  onAddPatient?(): void;
  /** True offers the list of archived patients. A search finds them in either case. */
  hasArchiveFilter?: boolean;
  hasActionButton?: boolean;
}

/** A search field above the paged list of the patients in scope. It fills its parent's height. */
export function PatientSearchList({
  onSelect,
  selectedIds,
  onAddPatient,
  hasArchiveFilter,
  hasActionButton,
}: PatientSearchListProps) {
  const { t } = useTranslation(['patients', 'common']);
  const formatDemographics = useDemographicsFormatter();
  const cachePatient = usePatientCaching();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [listFilter, setListFilter] = useState<(typeof LIST_FILTERS)[number]>('active');
  const { isSearch, isCacheOnly, ...query } = usePatientList(searchText, listFilter === 'archived');

  // The ref keeps `selectPatient` stable, so that a new `onSelect` renders no row.
  const onSelectRef = useRef(onSelect);
  useLayoutEffect(() => {
    onSelectRef.current = onSelect;
  });
  const selectPatient = useCallback(
    (patient: Patient) => {
      void cachePatient(patient);
      onSelectRef.current(patient);
    },
    [cachePatient],
  );

  function renderEmptyState() {
    if (isCacheOnly) {
      const key = isSearch ? 'search.noCachedMatch' : 'common:notCached';
      const action = isOnline ? { label: t('common:actions.retry'), onPress: query.refetch } : undefined;
      return (
        <EmptyState icon="cloud-off-outline" title={t(`${key}.title`)} message={t(`${key}.message`)} action={action} />
      );
    }
    if (isSearch) {
      return <EmptyState icon="magnify" title={t('search.noMatch.title')} message={t('search.noMatch.message')} />;
    }
    if (listFilter === 'archived') {
      return <EmptyState icon="archive-outline" title={t('noArchived.title')} message={t('noArchived.message')} />;
    }
    const action = onAddPatient && { label: t('addFirst'), onPress: onAddPatient };
    return <EmptyState icon="account-multiple-outline" title={t('empty')} action={action} />;
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {hasArchiveFilter && !isSearch && (
        <ChipGroup
          options={LIST_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={listFilter}
          onChange={(filter) => setListFilter(filter)}
        />
      )}
      {isCacheOnly && <Notice icon="cellphone" tone="warning" message={t('search.cachedOnly')} />}
      {isSearch && query.hasMore && <AppText variant="secondary">{t('search.manyMatches')}</AppText>}
    </View>
  );

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField label={t('search.label')} placeholder={t('search.placeholder')} onSearch={setSearchText} />
      </View>
      <QueryList
        // Each search starts at the first row.
        key={searchText}
        query={query}
        emptyState={renderEmptyState()}
        hasActionButton={hasActionButton}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => (
          <PatientRow
            patient={item}
            demographics={formatDemographics(item)}
            isSelected={selectedIds?.includes(item.id)}
            onPress={selectPatient}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  listHeader: { gap: 6, marginTop: -4 },
});
