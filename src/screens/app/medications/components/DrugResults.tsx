import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pill from 'lucide-react-native/icons/pill';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drug } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCard, ListRow } from '@/components/List';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Text } from '@/components/Text';
import { getDrugName } from '@/domain/drugs';
import { getRecordedDateTime } from '@/domain/localTime';
import type { SearchState } from '@/hooks/useCatalogueSearch';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';

const MESSAGE_ICONS = { idle: Pill, noMatch: SearchX, offline: WifiOff, failed: CloudOff };

interface SearchMessageProps {
  name: keyof typeof MESSAGE_ICONS;
  children?: ReactNode;
}

function SearchMessage({ name, children }: SearchMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MESSAGE_ICONS[name]}
      color="medication"
      title={t(`medications.search.${name}Title`)}
      message={t(`medications.search.${name}Message`)}
    >
      {children}
    </EmptyState>
  );
}

interface DrugResultsProps {
  search: SearchState<Drug>;
  onSelect: (drug: Drug) => void;
}

export function DrugResults({ search, onSelect }: DrugResultsProps): ReactElement {
  const { t } = useTranslation();
  if (search.status === 'loading') return <ListSkeleton label={t('medications.search.loading')} />;
  if (search.status !== 'loaded') {
    return (
      <SearchMessage name={search.status}>
        {search.status === 'failed' && (
          <Button
            size="md"
            label={t('common.tryAgain')}
            onPress={search.retrySearch}
            className="px-6"
          />
        )}
      </SearchMessage>
    );
  }

  const [firstDrug] = search.items;
  if (!firstDrug) return <SearchMessage name="noMatch" />;
  const { date: releaseDate } = getRecordedDateTime(firstDrug.updatedAt, 0);
  return (
    <>
      <ListCard>
        {search.items.map((drug) => (
          <ListRow
            key={drug.code}
            title={getDrugName(drug)}
            description={joinDetails(drug.brandName, drug.form)}
            onPress={() => onSelect(drug)}
          />
        ))}
      </ListCard>
      <Text variant="secondary" className="px-4 text-center">
        {t('medications.search.catalogue', { date: formatDate(releaseDate, 'monthYear') })}
      </Text>
    </>
  );
}
